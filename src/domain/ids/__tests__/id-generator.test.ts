import { randomFillSync } from 'node:crypto';

import { createIdGenerator } from '../id-generator';

it('generates distinct 21-character ids that are safe in file names, across batches', () => {
  const generateId = createIdGenerator((byteCount) => randomFillSync(new Uint8Array(byteCount)));

  const ids = Array.from({ length: 1000 }, generateId);

  expect(ids.filter((id) => !/^[\w-]{21}$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});

it('requests random bytes once for many ids', () => {
  const getRandomBytes = jest.fn((byteCount) => new Uint8Array(byteCount));

  Array.from({ length: 100 }, createIdGenerator(getRandomBytes));

  expect(getRandomBytes).toHaveBeenCalledTimes(1);
});

it('sorts the ids of a later batch after those of an earlier one', () => {
  const generateId = createIdGenerator((byteCount) => randomFillSync(new Uint8Array(byteCount)));

  const sampledIds = Array.from({ length: 10_000 }, generateId).filter((_id, index) => index % 200 === 0);

  expect([...sampledIds].sort()).toEqual(sampledIds);
});
