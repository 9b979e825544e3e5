export const addFeedCommands = () => {};
