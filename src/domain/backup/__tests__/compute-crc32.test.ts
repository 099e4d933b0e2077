import { crc32 as computeReferenceCrc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { buildPhotoBytes } from '@test/builders/archive-builders';

import { computeCrc32, updateCrc32 } from '../compute-crc32';

it('agrees with zlib for any length, alignment and previous checksum', async () => {
  const checksum = fc.integer({ min: 0, max: 0xffffffff });
  const property = fc.asyncProperty(
    fc.uint8Array({ maxLength: 64, size: 'max' }),
    fc.nat(7),
    checksum,
    async (buffer, offset, crc32) => {
      const bytes = buffer.subarray(offset);
      expect(updateCrc32(crc32, bytes)).toBe(bytes.length === 0 ? crc32 : computeReferenceCrc32(bytes, crc32));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

it('agrees with zlib across chunks', async () => {
  const bytes = buildPhotoBytes('large', 2_000_003);

  expect(await computeCrc32(bytes, async () => {})).toBe(computeReferenceCrc32(bytes));
});

it('yields between chunks', async () => {
  const bytes = buildPhotoBytes('large', 2_000_003);
  const yieldControl = jest.fn(async () => {});

  await computeCrc32(bytes, yieldControl);

  expect(yieldControl.mock.calls.length).toBeGreaterThan(1);
});
