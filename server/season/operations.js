export const seasonOperations = {};
