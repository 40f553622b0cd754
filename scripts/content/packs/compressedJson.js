import bzip2 from 'seek-bzip';

/** `contents` is a Buffer with the Base64 of the bzip2 of a JSON document. */
export function parseCompressedJson(contents) {
  return JSON.parse(bzip2.decode(Buffer.from(contents.toString(), 'base64')));
}
