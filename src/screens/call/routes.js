export const CALL_ROUTES = [];
