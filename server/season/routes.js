export const seasonRoutes = [];
