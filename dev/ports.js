export const DEFAULT_API_PORT = 3000;
export const DEFAULT_PREVIEW_PORT = 8081;
