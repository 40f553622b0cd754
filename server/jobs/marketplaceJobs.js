export const MARKETPLACE_JOBS = [];
