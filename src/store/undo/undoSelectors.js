export const selectUndoOffer = state => state.undo.offer;
