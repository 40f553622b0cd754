export const HOMEWORK_ROUTES = [];
