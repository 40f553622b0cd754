export const TEACHING_ROUTES = [];
