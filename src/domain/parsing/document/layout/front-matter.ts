import { type Event, EVENT_ID, eventsToAst, FAILSAFE_SCHEMA, type Node, parseEvents, YAMLException } from 'js-yaml';
import capitalize from 'lodash/capitalize';

import { cleanLine } from '@domain/text/clean-text';
import { applyTextEdits } from '@domain/text/text-edits';

import { findHeadedPart } from '../lines/part-headings';
import { createTextLine, parseTextLines, type TextLine } from '../lines/text-line';

const YAML_FENCE = '---';
const TOML_FENCE = '+++';
const MAX_FRONT_MATTER_LENGTH = 20_000;
/** The start of a comment, an alias, an anchor or a tag, whose words would be in no value. */
const NON_VALUE_INDICATOR = /[#*&!%]/;

/** Returns the text of each item of a YAML node. */
function listValues(node: Node): string[] {
  switch (node.kind) {
    case 'scalar':
      return [node.value.trim()];
    case 'sequence':
      return node.items.map((item) => listValues(item).join(', '));
    case 'mapping':
      return node.items.map(({ key, value }) => `${listValues(key).join(', ')}: ${listValues(value).join(', ')}`);
    case 'alias':
      return [];
  }
}

/** Returns `source` without the text of its keys and values. */
function removeScalars(source: string, events: readonly Event[]): string {
  const edits = events.flatMap((event) =>
    event.type === EVENT_ID.SCALAR && event.valueStart < event.valueEnd
      ? { start: event.valueStart, end: event.valueEnd, text: '' }
      : [],
  );
  return applyTextEdits(source, edits);
}

/** Returns the root of the only document in `source`, or null if `source` is invalid or has words outside its nodes. */
function parseRootNode(source: string): Node | null {
  try {
    const events = parseEvents(source, {});
    if (NON_VALUE_INDICATOR.test(removeScalars(source, events))) return null;
    const documents = eventsToAst(events, { source, schema: FAILSAFE_SCHEMA });
    return documents.length === 1 ? (documents[0]?.contents ?? null) : null;
  } catch (error) {
    if (error instanceof YAMLException) return null;
    throw error;
  }
}

/** Returns the keys and values of `source`, or null if it is not a YAML map. */
export function parseYamlEntries(source: string): { label: string; values: string[] }[] | null {
  const root = source.length > MAX_FRONT_MATTER_LENGTH ? null : parseRootNode(source);
  if (root?.kind !== 'mapping') return null;
  return root.items.map(({ key, value }) => ({
    label: capitalize(listValues(key).join(' ').replace(/[_-]/g, ' ')),
    values: listValues(value),
  }));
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
    source === '' ? null : parseYamlEntries(fence === TOML_FENCE ? source.replace(/^([\w-]+) ?= ?/gm, '$1: ') : source);
  if (entries === null) return parseBody(rawLines);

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
