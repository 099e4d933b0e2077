import { appendSections, dropEmptyRows, insertRow, moveItem, moveRow, replaceRow } from '../form-sections';

/** Each character of `rowIds` is the id of a row. */
const buildRows = (rowIds: string) => [...rowIds].map((id) => ({ id }));

const buildSection = (rowIds: string, title = '') => ({ id: 'section', title, rows: buildRows(rowIds) });

/** "ab|c" is a section with the rows a and b, and one with the row c. */
const buildSections = (text: string) => text.split('|').map((rowIds) => buildSection(rowIds));

describe('moveItem', () => {
  it.each([
    ['a', 1, 'bac'],
    ['c', -2, 'cab'],
    ['a', -1, 'abc'],
    ['c', 1, 'abc'],
    ['z', 1, 'abc'],
  ])('moves %s by %d in abc to give %s', (id, offset, expected) => {
    expect(moveItem(buildRows('abc'), id, offset)).toEqual(buildRows(expected));
  });
});

describe('moveRow', () => {
  it.each([
    ['a', 1, 'ba|c|'],
    ['b', 1, 'a|bc|'],
    ['c', -1, 'abc||'],
    ['c', 1, 'ab||c'],
    ['a', -1, 'ab|c|'],
    ['z', 1, 'ab|c|'],
  ] as const)('moves %s by %d in ab|c| to give %s', (rowId, direction, expected) => {
    expect(moveRow(buildSections('ab|c|'), rowId, direction)).toEqual(buildSections(expected));
  });
});

describe('replaceRow', () => {
  it('keeps the identity of the other rows and sections', () => {
    const sections = buildSections('ab|c');

    const result = replaceRow(sections, 'b', () => buildRows('xy'));

    expect(result).toEqual(buildSections('axy|c'));
    expect(result[0].rows[0]).toBe(sections[0].rows[0]);
    expect(result[1]).toBe(sections[1]);
  });
});

describe('insertRow', () => {
  it('appends to the last section for a position past the end', () => {
    const result = insertRow(buildSections('a|b'), { sectionIndex: 5, rowIndex: 5 }, { id: 'x' });
    expect(result).toEqual(buildSections('a|bx'));
  });
});

describe('dropEmptyRows', () => {
  it('keeps a section without rows only if it has a title', () => {
    const sections = [buildSection('a_'), buildSection('_', ' '), buildSection('_', 'Sauce')];
    expect(dropEmptyRows(sections, ({ id }) => id === '_')).toEqual([buildSection('a'), buildSection('', 'Sauce')]);
  });
});

describe('appendSections', () => {
  it('joins an untitled first section to the last existing one', () => {
    expect(appendSections(buildSections('a|b'), buildSections('c|d'))).toEqual(buildSections('a|bc|d'));
  });

  it('keeps a titled first section apart', () => {
    const [existingSection, addedSection] = [buildSection('a'), buildSection('b', 'Sauce')];
    expect(appendSections([existingSection], [addedSection])).toEqual([existingSection, addedSection]);
  });
});
