export const selectStartup = state => state.startup;
