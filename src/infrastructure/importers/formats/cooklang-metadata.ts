import { parseYamlEntries } from '@domain/parsing/document/layout/front-matter';

import { parseFieldLabel } from '../fields/field-labels';
import type { LabelledValue } from '../fields/labelled-values';

/** Group 1 is the text between the fences. */
const FRONT_MATTER = /^\s*---[ \t]*(\n[^]*?)??\n---[ \t]*(?:\n|$)/;
/** Group 1 is the text after the marker. */
const METADATA_LINE = /^[ \t]*>>(.*)$/gm;
/** The keys whose value may be a map, as in "time: { prep: 10 min, cook: 1 h }". */
const NESTING_KEY = /^(?:time|source)$/i;

/** Reads "key: value". A line without a key is a value without a label. */
function parseEntry(line: string): LabelledValue {
  const colonIndex = line.indexOf(':');
  return { label: parseFieldLabel(line.slice(0, Math.max(colonIndex, 0))), text: line.slice(colonIndex + 1) };
}

/** Front matter is often typed as lines that are not valid YAML, such as "title: Soup: the best". */
function parseFrontMatter(source: string): LabelledValue[] {
  const entries = parseYamlEntries(source);
  if (entries === null) return source.split('\n').map(parseEntry);
  return entries.flatMap(({ label, values }) =>
    NESTING_KEY.test(label) && values.every((value) => /^\w+: /.test(value))
      ? values.map((value) => parseEntry(`${label} ${value}`))
      : { label: parseFieldLabel(label), text: values.join('\n') },
  );
}

/** Separates the front matter and the ">>" lines of `text`, whose lines end in LF, from its body. */
export function splitCooklangMetadata(text: string): { metadata: LabelledValue[]; body: string } {
  const [frontMatter = '', source = ''] = FRONT_MATTER.exec(text) ?? [];
  const body = text.slice(frontMatter.length);
  const lineEntries = [...body.matchAll(METADATA_LINE)].map(([, line = '']) => parseEntry(line));
  return { metadata: [...parseFrontMatter(source), ...lineEntries], body: body.replace(METADATA_LINE, '') };
}
