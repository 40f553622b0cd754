export const HIFZ_ROUTES = [];
