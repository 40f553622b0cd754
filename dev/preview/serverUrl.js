// Browser tests share one exported bundle, and give each page its own server through this global.
export const SERVER_URL = globalThis.REHAL_SERVER_URL ?? process.env.EXPO_PUBLIC_SERVER_URL;
