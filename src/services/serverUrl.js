const ORIGIN_PATTERN = /^(https?:\/\/[^\s/]+)\/?$/;

/** `text` is the value of EXPO_PUBLIC_SERVER_URL when the app was bundled. Returns its origin. */
export function parseServerUrl(text) {
  const origin = ORIGIN_PATTERN.exec(text?.trim())?.[1];
  if (origin) return origin;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be an origin such as https://rehal.example; received ${text}`,
  );
}
