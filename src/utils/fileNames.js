// Path separators, URI delimiters, the characters that Android's storage rejects, and leading dots.
const UNSAFE_PATTERN = /[/\\:*?"<>|#%[\]^]|^\.+/g;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINT_COUNT = 60;

/** Makes another user's file name safe as one path segment, and keeps its extension. */
export function sanitizeFileName(fileName) {
  return [...fileName].slice(-MAX_CODE_POINT_COUNT).join('').replace(UNSAFE_PATTERN, '_');
}
