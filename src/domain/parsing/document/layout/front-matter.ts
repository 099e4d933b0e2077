import { FAILSAFE_SCHEMA, load, YAMLException } from 'js-yaml';
import capitalize from 'lodash/capitalize';
import isPlainObject from 'lodash/isPlainObject';

import { cleanLine } from '@domain/text/clean-text';

import { findHeadedPart } from '../lines/part-headings';
import { createTextLine, parseTextLines, type TextLine } from '../lines/text-line';

const YAML_FENCE = '---';
const TOML_FENCE = '+++';
const MAX_FRONT_MATTER_LENGTH = 20_000;
/** The start of a comment, an anchor or a tag, whose words would be in no value. */
const NON_VALUE_INDICATOR = /[#&!%]/;

/** Returns the text of each item of a YAML value. */
function listValues(value: unknown): string[] {
  if (typeof value === 'string') return [value.trim()];
  if (Array.isArray(value)) return value.map((item) => listValues(item).join(', '));
  return Object.entries(value ?? {}).map(([key, item]) => `${key}: ${listValues(item).join(', ')}`);
}

/** Returns the keys and values of `source`, or null if it is not a YAML map or has words outside its values. */
export function parseYamlEntries(source: string): { label: string; values: string[] }[] | null {
  if (source.length > MAX_FRONT_MATTER_LENGTH) return null;
  try {
    const root = load(source, { schema: FAILSAFE_SCHEMA, maxAliases: 0 });
    const countIndicators = (text: string): number => text.split(NON_VALUE_INDICATOR).length;
    if (!isPlainObject(root) || countIndicators(JSON.stringify(root)) < countIndicators(source)) return null;
    return Object.entries(root as object).map(([key, value]) => ({
      label: capitalize(key.replace(/[_-]/g, ' ')),
      values: listValues(value),
    }));
  } catch (error) {
    if (error instanceof YAMLException) return null;
    throw error;
  }
}

/**
 * Returns the lines of a Markdown file, with its YAML or TOML front matter as labelled fields above the body, and as
 * lists below it. `parseBody` reads the remaining `rawLines`, none of which is blank.
 */
export function parseFrontMatter(
  rawLines: readonly string[],
  parseBody: (lines: readonly string[]) => TextLine[],
): TextLine[] {
  const [fence] = rawLines;
  const endIndex = fence === YAML_FENCE || fence === TOML_FENCE ? rawLines.indexOf(fence, 1) : -1;
  const source = rawLines.slice(1, Math.max(endIndex, 1)).join('\n');
  // Flat TOML differs from YAML only in its separator.
  const entries =
    source && parseYamlEntries(fence === TOML_FENCE ? source.replace(/^([\w-]+) ?= ?/gm, '$1: ') : source);
  if (!entries) return parseBody(rawLines);

  const headerLines: TextLine[] = [];
  const listLines: TextLine[] = [];
  for (const { label, values } of entries) {
    const heading = createTextLine(label);
    const part = findHeadedPart(heading);
    const value = cleanLine(values.join(', '));
    if (value === '') continue;
    if (part === null) headerLines.push(createTextLine(`${label}: ${value}`, { role: 'field' }));
    else if (part === 'description') headerLines.push(createTextLine(value, { role: 'description' }));
    else listLines.push(heading, ...parseTextLines(values.join('\n')));
  }
  return [...headerLines, ...parseBody(rawLines.slice(endIndex + 1)), ...listLines];
}
