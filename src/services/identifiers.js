import { randomUUID } from 'expo-crypto';

export const identifiers = { createId: () => randomUUID() };
