import { ADVERBS, LISTED_ADJECTIVES, NOTE_PHRASES, PREPARATION_WORDS, SIZE_WORDS } from './ingredient-words';

export interface NameAndNote {
  readonly name: string;
  readonly note: string | null;
}

const BOUNDARY = new RegExp(`[(),;]| (?:[-–—] |(?=(?:or (?:more )?)?(?:${NOTE_PHRASES.join('|')})(?:[ ,.]|$)))`, 'gi');

function isModifier(word: string): boolean {
  return LISTED_ADJECTIVES.has(word) || PREPARATION_WORDS.has(word) || SIZE_WORDS.has(word) || ADVERBS.has(word);
}

/** Splits the text after an ingredient's amount at the first comma, closing remark in brackets or note phrase. */
export function splitNote(text: string): NameAndNote {
  let depth = 0;
  let bracketStart = 0;
  let bracketEnd = -1;
  BOUNDARY.lastIndex = 0;
  for (let match = BOUNDARY.exec(text); match !== null; match = BOUNDARY.exec(text)) {
    if (match[0] === '(') {
      if (depth++ === 0 && match.index > bracketEnd + 1) bracketStart = match.index;
    } else if (match[0] === ')') {
      if (depth > 0 && --depth === 0) bracketEnd = match.index + 1;
    } else if (depth === 0) {
      if (bracketEnd === match.index && bracketStart > 0) {
        return { name: text.slice(0, bracketStart).trimEnd(), note: text.slice(bracketStart) };
      }
      const name = text.slice(0, match.index).trimEnd();
      const note = text.slice(BOUNDARY.lastIndex).trimStart();
      const isDecimalComma = /\d,\d/.test(text.slice(match.index - 1, match.index + 2));
      if (name !== '' && note !== '' && !isDecimalComma && !name.toLowerCase().split(/,? /).every(isModifier)) {
        return { name, note };
      }
    }
  }
  if (bracketEnd === text.length && bracketStart > 0) {
    return { name: text.slice(0, bracketStart).trimEnd(), note: text.slice(bracketStart) };
  }
  return { name: text, note: null };
}
