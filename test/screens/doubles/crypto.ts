import { createHash, randomUUID } from 'node:crypto';

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID,
  digest: async (algorithm: string, bytes: Uint8Array) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
};
