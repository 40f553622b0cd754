export const LISTEN_ROUTES = [];
