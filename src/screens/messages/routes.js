export const MESSAGE_ROUTES = [];
