import { findHeadedPart } from '@domain/parsing/document/lines/part-headings';
import { endsSentence } from '@domain/parsing/document/lines/text-features';
import { createTextLine } from '@domain/parsing/document/lines/text-line';

import { isTopHeading, type PageBody, type PageRegion, type RegionKind } from '../markup/page';

/** A shorter element is one row or one caption, and is taken at its name. */
const MIN_LIST_LINE_COUNT = 3;

/** Returns a function that counts the true values of `flags` within a region, in constant time. */
function createRegionCounter(flags: readonly boolean[]): (region: PageRegion) => number {
  const totals = [0];
  for (const flag of flags) totals.push((totals.at(-1) ?? 0) + Number(flag));
  return ({ startIndex, endIndex }) => (totals[endIndex] ?? 0) - (totals[startIndex] ?? 0);
}

/** Returns a test for a region that does not hold what its name says, as an article in "has-sidebar" does not. */
function createMisnamedTest({ lines, regions }: PageBody): (region: PageRegion) => boolean {
  const headedParts = lines.map(({ text, headingLevel, isBold, isLink }) =>
    (headingLevel > 0 || isBold) && !isLink ? findHeadedPart(createTextLine(text)) : null,
  );
  function createListCounter(part: 'ingredient' | 'step'): (region: PageRegion) => number {
    const flags = headedParts.map((headedPart) => headedPart === part);
    for (const { kind, startIndex, endIndex } of regions) {
      const secondLine = kind === part && endIndex - startIndex > 1 ? lines[startIndex + 1] : undefined;
      if (secondLine?.isLink === false && (part === 'ingredient' || endsSentence(secondLine.text)))
        flags[startIndex + 1] = true;
    }
    return createRegionCounter(flags);
  }
  const countIngredientLists = createListCounter('ingredient');
  const countStepLists = createListCounter('step');
  const countTopHeadings = createRegionCounter(lines.map(isTopHeading));

  return (region) => {
    if (countTopHeadings(region) > 0) return true;
    if (region.kind === 'step' || region.endIndex - region.startIndex < MIN_LIST_LINE_COUNT) return false;
    if (region.kind === 'ingredient') return countStepLists(region) > 0;
    return countIngredientLists(region) + countStepLists(region) > 0;
  };
}

/** Returns the kind of each line. The innermost name decides, except that all within boilerplate is boilerplate. */
export function resolveRegions(body: PageBody): RegionKind[] {
  const isMisnamed = createMisnamedTest(body);
  const kinds = new Array<RegionKind>(body.lines.length).fill('unnamed');
  for (const region of [...body.regions].reverse()) {
    const outerKind = kinds[region.startIndex];
    if (outerKind === 'boilerplate' || outerKind === region.kind || isMisnamed(region)) continue;
    kinds.fill(region.kind, region.startIndex, region.endIndex);
  }
  return kinds;
}
