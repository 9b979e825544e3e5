export const timingRoutes = [];
