export const SHELF_ROUTES = [];
