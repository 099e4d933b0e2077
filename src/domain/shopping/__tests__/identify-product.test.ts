import { identifyEntry } from '../identify-product';

it.each([
  ['pâte feuilletée', 'dairy'],
  ['Pommes frites', 'frozen'],
  ['tomate triturado', 'tins'],
  ['chicken liver pâté', 'meat'],
])('puts the typed name "%s" in the %s aisle', (name, expected) => {
  expect(identifyEntry({ name, remark: '', amounts: [] }).aisle).toBe(expected);
});
