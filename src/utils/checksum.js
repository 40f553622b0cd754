const HEX_RADIX = 16;

/** `digest` is an ArrayBuffer and `expectedSha256` is lowercase hexadecimal. */
export function assertChecksum(digest, expectedSha256) {
  const bytes = [...new Uint8Array(digest)];
  const sha256 = bytes.map((byte) => byte.toString(HEX_RADIX).padStart(2, '0')).join('');
  if (sha256 !== expectedSha256) {
    const error = new Error(`SHA-256 must be ${expectedSha256}; received ${sha256}`);
    throw Object.assign(error, { code: 'checksum_mismatch' });
  }
}
