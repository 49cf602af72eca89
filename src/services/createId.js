import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

/** Returns a UUIDv7. Hermes has no global `crypto`, so the random bytes come from expo-crypto. */
export function createId() {
  return createUuidV7({ random: getRandomValues(new Uint8Array(16)) });
}
