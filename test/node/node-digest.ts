import { createHash } from 'node:crypto';

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}
