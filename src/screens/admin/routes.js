export const ADMIN_ROUTES = [];
