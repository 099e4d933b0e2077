import maxBy from 'lodash/maxBy';

import { isControl } from '@domain/parsing/document/lines/line-wording';
import { findHeadedPart } from '@domain/parsing/document/lines/part-headings';
import { createTextLine } from '@domain/parsing/document/lines/text-line';

import { createWordSet, getOverlapRatio } from './word-overlap';
import { isTopHeading, type Page, type PageLine } from '../markup/page';

/** What stands between the name of a page and that of its site. */
const TITLE_SEPARATOR = / [-–—|·•»~] | ?\| ?| :: /;
const MAX_TITLE_LENGTH = 300;
const MAX_HEADING_COUNT = 200;
const MIN_OVERLAP_RATIO = 0.5;
const TOP_HEADING_BONUS = 1;
/** A recipe card names the dish, where the article's heading often advertises it. */
const RECIPE_NAME_BONUS = 3;

/** Some blogs put `siteName`, the text of their logo, before the name of the page. */
function removeLeadingSiteName(title: string, siteName = ''): string {
  return title.startsWith(`${siteName}: `) ? title.slice(siteName.length + 1).trim() : title;
}

function removeSiteName(title: string): string {
  const segments = title.split(TITLE_SEPARATOR);
  return maxBy(segments.slice(0, -1), 'length') ?? title;
}

/** Returns the heading that best repeats the title of a page, or else that title without the name of the site. */
export function findHeadingTitle(page: Page): string | undefined {
  const logo = page.lines.find(({ headingLevel, isLink }) => headingLevel === 1 && isLink);
  const titles = page.titles.map((title) => removeLeadingSiteName(title.slice(0, MAX_TITLE_LENGTH), logo?.text));
  const names = titles.map(removeSiteName);
  const [titleWords, nameWords] = [createWordSet(titles.join(' ')), createWordSet(names.join(' '))];

  function scoreHeading(line: PageLine): number | undefined {
    const words = createWordSet(line.text);
    const [precision, recall] = [getOverlapRatio(words, nameWords), getOverlapRatio(nameWords, words)];
    const bonus =
      line.isRecipeName && !line.isLink ? RECIPE_NAME_BONUS : Number(isTopHeading(line)) * TOP_HEADING_BONUS;
    const overlapRatio = bonus > 0 ? Math.max(getOverlapRatio(words, titleWords), recall) : Math.min(precision, recall);
    return overlapRatio >= MIN_OVERLAP_RATIO ? precision + recall + bonus : undefined;
  }

  const headings = page.lines
    .filter(
      ({ text, headingLevel, isRecipeName }) => (headingLevel > 0 || isRecipeName) && text.length <= MAX_TITLE_LENGTH,
    )
    .slice(0, MAX_HEADING_COUNT)
    .filter(({ text }) => findHeadedPart(createTextLine(text)) === null);
  // A site may give all of its pages one title, such as "Recipes".
  const fallbackTitle = names[0] && isControl(createTextLine(names[0])) ? headings[0]?.text : names[0];
  return (maxBy(headings, scoreHeading) ?? headings.find(isTopHeading))?.text ?? fallbackTitle;
}
