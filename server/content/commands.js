export const addContentCommands = () => {};
