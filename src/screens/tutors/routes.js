export const TUTOR_ROUTES = [];
