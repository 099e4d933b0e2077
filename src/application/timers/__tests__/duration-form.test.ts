import { parseDurationForm, stepDurationField } from '../duration-form';

const EMPTY_FORM = { hours: '', minutes: '', seconds: '' };

it.each([
  [{ seconds: '5' }, 5],
  [{ minutes: ' ９０ ' }, 5400],
  [{ hours: '1', minutes: '2', seconds: '3' }, 3723],
  [{ hours: '24' }, 86_400],
  [{}, null],
  [{ seconds: '4' }, null],
  [{ hours: '24', seconds: '1' }, null],
  [{ hours: '1', minutes: '1.5' }, null],
])('parses %j as %s seconds', (fields, expectedSeconds) => {
  expect(parseDurationForm({ ...EMPTY_FORM, ...fields })).toBe(expectedSeconds);
});

it.each([
  ['minutes', '5', 1, '6'],
  ['seconds', '', 1, '5'],
  ['seconds', '3', -1, '0'],
  ['hours', 'x', 1, '1'],
] as const)('steps %s from "%s" by %i to "%s"', (unit, text, direction, expectedText) => {
  expect(stepDurationField({ ...EMPTY_FORM, [unit]: text }, unit, direction)[unit]).toBe(expectedText);
});
