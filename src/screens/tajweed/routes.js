export const TAJWEED_ROUTES = [];
