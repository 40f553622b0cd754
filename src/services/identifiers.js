import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const identifiers = {
  createId: () => randomUUID(),
  /** Resolves to the SHA-256 digest in hexadecimal. */
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
