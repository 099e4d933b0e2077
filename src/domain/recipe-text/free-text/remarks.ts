import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import type { LinesByPart } from './assign-parts';
import { isSignOff } from './message-phrases';
import { isInstruction } from '../lines/is-instruction';
import { joinWrappedSentences } from '../lines/join-lines';
import { hasListMarkers } from '../lines/list-style';
import { countWords, endsSentence, removeParentheses, startsWithQuantity } from '../lines/text-features';
import { isListItem, type TextLine } from '../lines/text-line';
import { markNumberSequence } from '../sections/step-numbers';

const MIN_SENTENCE_WORD_COUNT = 6;

const REMARK_LABEL =
  /^\(?(?:(?:side |pro |top )?(?:notes?|tips?)|nutrition|storage|variations?|tipps?|hinweis|astuce|conseil|nota) ?:|^(?:p\.?s|n\.?b)\b/i;
/** Two to eight capitalised words, such as "Jo Bloggs / Food Studio". */
const PROPER_NAME = new RegExp(String.raw`^\p{Lu}\p{L}+(?: (?:\/ )?\p{Lu}\p{L}+){1,7}$`, 'u');

function isRemark(line: TextLine): boolean {
  return line.marker !== 'number' && line.indentWidth === 0 && REMARK_LABEL.test(line.text);
}

/** Returns true for a sentence that stands outside the bullets of a list. */
function isUnlistedSentence({ text, marker, indentWidth }: TextLine): boolean {
  const isSentence = endsSentence(text) && countWords(removeParentheses(text)) >= MIN_SENTENCE_WORD_COUNT;
  return marker === null && indentWidth === 0 && isSentence && !startsWithQuantity(text);
}

/** Returns true for a line after the last number that is a heading or one more step, such as "Serve with rice". */
function continuesSteps({ text, marker }: TextLine): boolean {
  return marker === 'heading' || (isInstruction(text) && !/^enjoy\b/i.test(text));
}

/** Returns the index after the last item of a list whose steps all have a marker, or else the length of `lines`. */
function findListEnd(lines: readonly TextLine[]): number {
  const startIndex = lines.findIndex(isListItem);
  const lastItemIndex = lines.findLastIndex((line) => isListItem(line) && line.marker === lines[startIndex]?.marker);
  const lastItem = lines[lastItemIndex];
  if (lastItem === undefined || startIndex === lastItemIndex) return lines.length;

  const hasUnmarkedSteps = lines
    .slice(startIndex, lastItemIndex)
    .some((line) => line.marker === null && line.indentWidth === 0 && endsSentence(line.text));
  if (hasUnmarkedSteps || lastItem.text === '' || lastItem.text.endsWith(':')) return lines.length;
  // Bullets under an unmarked step are its details, and the steps go on after them.
  if (lastItem.marker === 'bullet' && startIndex > 0) return lines.length;
  const endIndex = lines.findIndex(
    (line, index) => index > lastItemIndex && !isListItem(line) && line.indentWidth <= lastItem.indentWidth,
  );
  const nextLine = lines[endIndex];
  return nextLine === undefined || continuesSteps(nextLine) ? lines.length : endIndex;
}

function findStepsEnd(lines: readonly TextLine[]): number {
  const signOffIndex = lines.findIndex(isSignOff);
  const endIndex = Math.min(findListEnd(lines), signOffIndex === -1 ? lines.length : signOffIndex);
  return lines.slice(0, endIndex).findLastIndex((line) => !isRemark(line)) + 1;
}

/** Returns the photographer's name that a web page repeats under its steps, and the other lines. */
function partitionPhotoCredits(lines: readonly TextLine[]): [TextLine[], TextLine[]] {
  const countsByText = countBy(lines, 'text');
  return partition(lines, ({ text, marker }) => {
    const isRepeated = marker === null && (countsByText[text] ?? 0) > 1;
    return isRepeated && PROPER_NAME.test(text) && !isInstruction(text);
  });
}

/** Moves to the notes the sentences among the ingredients, photo credits, and the tips and greetings after the steps. */
export function moveRemarksToNotes(linesByPart: LinesByPart): LinesByPart {
  const hasMarkers = hasListMarkers(linesByPart.ingredients);
  const [ingredientRemarks, ingredients] = partition(
    linesByPart.ingredients,
    (line) => isRemark(line) || (hasMarkers && isUnlistedSentence(line)),
  );
  const [photoCredits, uncreditedLines] = partitionPhotoCredits(linesByPart.steps);
  const stepLines = joinWrappedSentences(markNumberSequence(uncreditedLines));
  const stepsEnd = findStepsEnd(stepLines);
  return {
    introduction: linesByPart.introduction,
    ingredients,
    steps: stepLines.slice(0, stepsEnd),
    notes: [...ingredientRemarks, ...stepLines.slice(stepsEnd), ...linesByPart.notes, ...uniqBy(photoCredits, 'text')],
  };
}
