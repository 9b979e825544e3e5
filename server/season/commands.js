export const addSeasonCommands = () => {};
