import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { listRenderedElements } from '@test/support/rendered-elements';
import { pressButtons, pressControl } from '@test/support/screen-actions';

it('renders only the row of an ingredient that is checked', async () => {
  await launchWithRecipes({ title: 'Cake', lines: ['4 eggs', '200 g sugar', '1 cup milk'], steps: [{ text: 'Mix.' }] });
  await pressButtons('Cake');

  const renderedElements = await listRenderedElements(() => pressControl('checkbox', '4 eggs'));

  const row = screen.getByRole('checkbox', { name: '4 eggs', checked: true }).parent!;
  const rowElements = new Set([row, ...row.queryAll(() => true)]);
  expect(renderedElements).toContain(row);
  expect(renderedElements.filter((element) => !rowElements.has(element)).map(({ type }) => type)).toEqual([]);
});
