import { matchAt, readAmount, readUnit, skipSpace } from '@domain/quantities/read-amount';
import { cleanLine } from '@domain/text/clean-text';

import type { IngredientContent } from './ingredient';
import { splitNote } from './split-note';

const BRACKETED_SIZE = / ?(\(\d[^()]*\)) ?/y;

/** Splits `line` into quantity, unit, name and note. */
export function parseIngredientLine(line: string): IngredientContent {
  const text = cleanLine(line);
  const amount = readAmount(text, 0);
  if (amount !== null && (amount.unitMatch !== null || text[amount.end] === ' ')) {
    const size = amount.unitMatch === null ? matchAt(BRACKETED_SIZE, text, amount.end) : null;
    const unitMatch = size === null ? amount.unitMatch : readUnit(text, amount.end + size[0].length);
    const rest = text
      .slice(skipSpace(text, unitMatch?.end ?? amount.end))
      .replace(/^of /i, '')
      .replace(/^\/ ?(\S+(?: oz)?)/, '($1)');
    if (rest !== '') {
      const { name, note } = splitNote(rest);
      const { quantity, quantityMax } = amount;
      const clove = unitMatch === null ? /^(garlic) (cloves?)$/i.exec(name) : null;
      const unit = unitMatch === null ? (clove?.[2] ?? null) : text.slice(unitMatch.start, unitMatch.end);
      const notes = [unitMatch === null ? null : size?.[1], note].filter(Boolean).join(', ');
      return { quantity, quantityMax, unit, name: clove?.[1] ?? name, note: notes === '' ? null : notes };
    }
  }
  return { quantity: null, quantityMax: null, unit: null, ...splitNote(text) };
}
