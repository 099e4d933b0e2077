import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';

import { type Field, parseField } from './field-lines';

const FENCE = /^(?:---|\+\+\+)$/;
const ENTRY = /^([a-z][\w -]{0,40}?) ?[:=](?: |$)(.*)$/i;
const CONTINUATION = /^(?:\s|- )/;
const BLOCK_SCALAR_INDICATOR = /^[|>][+-]?$/;
/** Keys whose entries are read as a heading and its list. */
const LIST_KEY = /^(?:ingredients|directions|instructions|steps)$/i;

function removeQuotes(text: string): string {
  const value = text.trim();
  if (/^".*"$/.test(value)) return value.slice(1, -1).replace(/\\(["\\])/g, '$1');
  return /^'.*'$/.test(value) ? value.slice(1, -1).replaceAll("''", "'") : value;
}

/** Returns a scalar as it is and a list with commas between its items. `lines` starts with the text after the key. */
function parseValue(lines: readonly string[]): string {
  const text = lines.filter((line) => line !== '' && !BLOCK_SCALAR_INDICATOR.test(line)).join('\n');
  if (text.startsWith('- ')) return text.slice(2).split('\n- ').map(removeQuotes).join(', ').replaceAll('\n', ' ');
  const line = text.replaceAll('\n', ' ');
  return /^\[.*\]$/.test(line) ? line.slice(1, -1).split(',').map(removeQuotes).join(', ') : removeQuotes(line);
}

function convertEntry(key: string, value: string): Field[] {
  if (value === '') return [];
  const text = `${upperFirst(key.toLowerCase().replace(/[_-]/g, ' '))}: ${value}`;
  return [parseField(text) ?? { name: 'other', value, text }];
}

/** Separates the flat YAML or TOML front matter of a Markdown file from its body. */
export function splitFrontMatter(lines: readonly string[]): { fields: Field[]; bodyLines: readonly string[] } {
  const textLines = lines.filter((line) => line !== '');
  const [fence = ''] = textLines;
  const endIndex = FENCE.test(fence) ? textLines.indexOf(fence, 1) : -1;
  if (endIndex === -1) return { fields: [], bodyLines: textLines };

  const entries: { key: string; valueLines: string[] }[] = [];
  for (const line of textLines.slice(1, endIndex)) {
    const [, key, value = ''] = ENTRY.exec(line) ?? [];
    const lastEntry = entries.at(-1);
    if (key !== undefined) entries.push({ key, valueLines: [value.trim()] });
    else if (lastEntry !== undefined && CONTINUATION.test(line)) lastEntry.valueLines.push(line.trim());
    // The fences are horizontal rules around ordinary text.
    else return { fields: [], bodyLines: textLines };
  }

  const [listEntries, fieldEntries] = partition(entries, ({ key }) => LIST_KEY.test(key));
  return {
    fields: fieldEntries.flatMap(({ key, valueLines }) => convertEntry(key, parseValue(valueLines))),
    bodyLines: [
      ...textLines.slice(endIndex + 1),
      ...listEntries.flatMap(({ key, valueLines }) => [key, ...valueLines]),
    ],
  };
}
