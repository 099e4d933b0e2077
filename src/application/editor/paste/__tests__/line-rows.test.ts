import { createTextLine, type DocumentLine } from '@domain/parsing/document/lines/text-line';

import { listLineRows, setLineRoles } from '../line-rows';

/** Each character is a line: "-" is left out, and any other is a step. */
const buildLines = (pattern: string): DocumentLine[] =>
  [...pattern].map((text) => ({ ...createTextLine(text), role: text === '-' ? 'leftOut' : 'step' }));

describe('listLineRows', () => {
  it.each([
    ['---a-b--', [], '[3]a-b[2]'],
    ['---a--', [1], '[3]---a[2]'],
    ['', [], ''],
  ])('shows "%s" with the expanded indexes %j as "%s"', (pattern, expandedIndexes, expected) => {
    const rows = listLineRows(buildLines(pattern), expandedIndexes);
    expect(rows.map((row) => (row.kind === 'line' ? row.line.text : `[${row.lineIndexes.length}]`)).join('')).toBe(
      expected,
    );
  });
});

describe('setLineRoles', () => {
  it('changes only the lines of the range', () => {
    expect(setLineRoles(buildLines('ab-c'), 'note', 1, 3).map(({ role }) => role)).toEqual([
      'step',
      'note',
      'note',
      'step',
    ]);
  });
});
