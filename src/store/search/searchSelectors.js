export const selectSearch = state => state.search;
