import { Paths } from 'expo-file-system';

import { createFile } from '@test/expo-mocks/file-system';

import { readBundledFoodTable } from '../bundled-food-tables';

it("reads an aisle's table from the app's bundle directory", () => {
  createFile(Paths.join(Paths.bundle, 'dairy.json'), new TextEncoder().encode('[["cream", "", "crème"]]'));

  expect(readBundledFoodTable('dairy')).toEqual([['cream', '', 'crème']]);
});
