export const READER_ROUTES = [];
