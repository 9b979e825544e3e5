export const pushRoutes = [];
