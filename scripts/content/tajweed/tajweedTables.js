export async function writeTajweedTables() {}
export const TAJWEED_INPUT_PATHS = ['scripts/content/tajweed'];
