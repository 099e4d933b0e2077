import { getRandomValues } from 'expo-crypto';

/** expo-crypto's own `getRandomBytes` throws above 1,024 bytes, which is less than one batch of ids. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}
