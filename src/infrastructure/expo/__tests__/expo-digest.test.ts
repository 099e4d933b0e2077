import { webcrypto } from 'node:crypto';

import { digest } from 'expo-crypto';

import { computeSha256 } from '../expo-digest';

jest.mock('expo-crypto');

it('returns SHA-256 in lower-case hex, with leading zeros', async () => {
  jest.mocked(digest).mockImplementation((algorithm, data) => webcrypto.subtle.digest(algorithm, data));

  expect(await computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
