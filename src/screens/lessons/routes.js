export const LESSON_ROUTES = [];
