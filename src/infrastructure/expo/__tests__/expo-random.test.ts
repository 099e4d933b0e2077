import { getRandomBytes } from '../expo-random';

it('returns more than the 1,024 bytes that expo-crypto allows in one getRandomBytes call', () => {
  expect(getRandomBytes(4096)).toHaveLength(4096);
});
