import { buildTagChanges, getNextCoverage, getTagCoverage, setTagChoice, type TagCoverage } from '../tag-choices';

it.each([
  [0, 'none'],
  [2, 'some'],
  [3, 'all'],
])('gives %i of 3 recipes the coverage "%s"', (taggedCount, expectedCoverage) => {
  expect(getTagCoverage(taggedCount, 3)).toBe(expectedCoverage);
});

it.each([
  ['some', ['all', 'none', 'some']],
  ['none', ['all', 'none', 'all']],
  ['all', ['none', 'all', 'none']],
] as const)('cycles the stored coverage "%s" through %j', (storedCoverage, expectedCoverages) => {
  let coverage: TagCoverage = storedCoverage;

  const coverages = expectedCoverages.map(() => (coverage = getNextCoverage(coverage, storedCoverage)));

  expect(coverages).toEqual(expectedCoverages);
});

it('drops a choice that equals the stored coverage', () => {
  const choices = setTagChoice(new Map(), 'quick', 'all', 'some');

  expect(choices).toEqual(new Map([['quick', 'all']]));
  expect(setTagChoice(choices, 'quick', 'some', 'some')).toEqual(new Map());
});

it('builds changes for the chosen tags only', () => {
  const tags = ['added', 'removed', 'unchanged'].map((id) => ({ id, name: id, builtIn: false }));
  const choices = new Map<string, TagCoverage>([
    ['added', 'all'],
    ['removed', 'none'],
  ]);

  expect(buildTagChanges(choices, tags)).toEqual({ addedTags: [tags[0]], removedTagIds: ['removed'] });
});
