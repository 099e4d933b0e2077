import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Implements `Sha256Hasher`. */
export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digestBuffer = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(digestBuffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
