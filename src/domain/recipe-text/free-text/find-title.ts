import { isGreeting } from './message-phrases';
import { countWords, hasSeveralSentences, isTitleCase, startsWithLowerCase } from '../lines/text-features';
import type { TextLine } from '../lines/text-line';

const MAX_TITLE_LENGTH = 300;
const MAX_SHORT_TITLE_WORD_COUNT = 8;

function isTitle(line: TextLine, nextLine: TextLine | undefined, isFirstLine: boolean): boolean {
  const { text } = line;
  if (line.marker === 'heading') return true;
  if (text === '' || text.length > MAX_TITLE_LENGTH || /[,?]$/.test(text) || isGreeting(text)) return false;
  if (countWords(text) <= MAX_SHORT_TITLE_WORD_COUNT) return isFirstLine || line.isEmphasised || !/[.!:]$/.test(text);

  const isSentence = /[.!:]$/.test(text) || hasSeveralSentences(text) || startsWithLowerCase(nextLine?.text ?? '');
  return isFirstLine && (!isSentence || (isTitleCase(text) && !text.endsWith('.')));
}

/** Returns the line of a recipe's introduction that names the dish: its top-level heading, or else the first name. */
export function findTitleLine(lines: readonly TextLine[]): TextLine | undefined {
  return (
    lines.find((line) => line.marker === 'heading' && line.markerValue === 1) ??
    lines.find((line, index) => isTitle(line, lines[index + 1], index === 0))
  );
}
