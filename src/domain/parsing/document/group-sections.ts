import uniq from 'lodash/uniq';

import { findHeadedPart } from './lines/part-headings';
import { endsSentence, removeTrailingColon } from './lines/text-features';
import { type DocumentLine, findNestedLines, isListItem, isRow, mergeLines, type TextLine } from './lines/text-line';

export interface Section<Row> {
  readonly title: string | null;
  readonly rows: readonly Row[];
}

/** A line with the headings directly above it. */
interface HeadedLine {
  readonly headings: readonly DocumentLine[];
  readonly line: DocumentLine;
}

export interface GroupedLists {
  readonly ingredientSections: readonly Section<TextLine>[];
  readonly stepSections: readonly Section<string>[];
}

/** The lines of a recipe by where they go. */
interface GroupedLines extends GroupedLists {
  readonly description: readonly DocumentLine[];
  readonly notes: readonly DocumentLine[];
}

/** Drops headings such as "Ingredients". "Preparation" under "Method" names a section, and stays. */
export function removePartHeadings(lines: readonly DocumentLine[]): DocumentLine[] {
  let previousHeading: DocumentLine | undefined;
  return lines.filter((line) => {
    const part = line.role === 'heading' ? findHeadedPart(line) : null;
    if (part === null) return true;
    const namesSection =
      part === 'step' &&
      previousHeading !== undefined &&
      findHeadedPart(previousHeading) === part &&
      previousHeading.text !== line.text;
    previousHeading = line;
    return namesSection;
  });
}

/** Attaches each heading to the next line. A heading at the end takes the role of the line before it. */
function attachHeadings(lines: readonly DocumentLine[], defaultRole: DocumentLine['role']): HeadedLine[] {
  const headedLines: HeadedLine[] = [];
  let headings: DocumentLine[] = [];
  for (const line of lines) {
    if (line.role === 'heading') {
      if (removeTrailingColon(line.text) !== '') headings.push(line);
    } else if (line.role !== 'title' && line.role !== 'field' && line.role !== 'leftOut') {
      headedLines.push({ headings, line });
      headings = [];
    }
  }
  const lastHeading = headings.pop();
  const role = headedLines.at(-1)?.line.role ?? defaultRole;
  return lastHeading === undefined ? headedLines : [...headedLines, { headings, line: { ...lastHeading, role } }];
}

/** Where each component has its ingredients above its steps, repeats the component's name above the steps. */
function repeatComponentHeadings(lines: readonly HeadedLine[]): HeadedLine[] {
  const rows = lines.filter(({ line }) => isRow(line));
  const runStarts = rows.filter(({ line }, index) => line.role !== rows[index - 1]?.line.role);
  if (runStarts.filter(({ line }) => line.role === 'ingredient').length < 2) return rows;
  const headingsByRow = new Map(runStarts.map((row, index) => [row, runStarts[index - 1]?.headings]));
  return rows.map((row) =>
    row.line.role === 'step' && row.headings.length === 0 ? { ...row, headings: headingsByRow.get(row) ?? [] } : row,
  );
}

/** No section is empty, and consecutive headings share one title. */
function splitAtHeadings(lines: readonly HeadedLine[], role: 'ingredient' | 'step'): Section<DocumentLine>[] {
  const sections: { title: string | null; rows: DocumentLine[] }[] = [];
  for (const { headings, line } of lines.filter((headedLine) => headedLine.line.role === role)) {
    const title = uniq(headings.map(({ text }) => removeTrailingColon(text))).join(' – ');
    if (title !== '' || sections.length === 0) sections.push({ title: title === '' ? null : title, rows: [] });
    sections.at(-1)?.rows.push(line);
  }
  return sections;
}

/** Joins to each step the lines that are indented under it or that stand between its number and the next. */
function joinStepParagraphs(lines: readonly DocumentLine[], nestedLines: ReadonlySet<TextLine>): string[] {
  // Where steps are a numbered caption above paragraphs, the last one has no number after it to mark its end.
  const hasParagraphs = nestedLines.size > 0;
  const steps: [DocumentLine, ...DocumentLine[]][] = [];
  lines.forEach((line) => {
    const step = steps.at(-1);
    const isParagraph =
      step !== undefined &&
      isListItem(step[0]) &&
      line.marker !== 'number' &&
      (nestedLines.has(line) ||
        line.indentWidth > step[0].indentWidth ||
        (hasParagraphs && step[0].marker === 'number' && !endsSentence(step[0].text)));
    if (isParagraph) step.push(line);
    else steps.push([line]);
  });
  return steps.map(([firstLine, ...otherLines]) => mergeLines(firstLine, otherLines, '\n').text);
}

/** Groups `lines` by their roles alone. A heading with no other line around it takes `defaultRole`. */
export function groupLines(lines: readonly DocumentLine[], defaultRole: DocumentLine['role']): GroupedLines {
  const headedLines = attachHeadings(lines, defaultRole);
  const rows = repeatComponentHeadings(headedLines);
  const stepLines = rows.flatMap(({ line }) => (line.role === 'step' ? line : []));
  const nestedLines = findNestedLines(stepLines);
  const listProse = (role: DocumentLine['role']): DocumentLine[] =>
    headedLines.flatMap(({ headings, line }) => (line.role === role ? [...headings, line] : []));
  return {
    description: listProse('description'),
    ingredientSections: splitAtHeadings(rows, 'ingredient'),
    stepSections: splitAtHeadings(rows, 'step').map((section) => ({
      ...section,
      rows: joinStepParagraphs(section.rows, nestedLines),
    })),
    notes: listProse('note'),
  };
}
