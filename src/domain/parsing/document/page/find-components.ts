import { isSameList } from './copies';
import { type Component, readComponent } from './read-component';
import type { LineRole } from '../lines/text-line';
import { type AnalysedLine, hasEvidence, isAmount, isProse } from '../roles/analysed-line';

/** Room for a caption, a name, a field and a heading between two components, in lines. */
const MAX_COMPONENT_DISTANCE = 5;

/** Returns the index of the line that names the list at `listIndex`, above or in place of its heading, or -1. */
function findNameIndex(lines: readonly AnalysedLine[], listIndex: number): number {
  const index = hasEvidence(lines[listIndex - 1], 'ingredientsHeading') ? listIndex - 2 : listIndex - 1;
  return lines[index]?.insertion === null && !hasEvidence(lines[index], 'instruction', 'sentence') ? index : -1;
}

/** Returns 0, and the index of each heading with which ingredients follow the steps of earlier ingredients. */
function listSegmentStarts(lines: readonly AnalysedLine[]): number[] {
  const startIndexes = [0];
  let segment = { hasAmounts: false, hasSteps: false };
  lines.forEach((analysis, index) => {
    const isNamedList = analysis.evidence.includes('sectionHeading') && isAmount(lines[index + 1]);
    if (segment.hasSteps && (analysis.headedPart === 'ingredient' || isNamedList)) {
      const nameIndex = findNameIndex(lines, index + 1);
      startIndexes.push(nameIndex === -1 ? index : nameIndex);
      segment = { hasAmounts: false, hasSteps: false };
    }
    segment.hasSteps ||= segment.hasAmounts && isProse(analysis);
    segment.hasAmounts ||= isAmount(analysis);
  });
  return startIndexes;
}

function listRows(lines: readonly AnalysedLine[], component: Component, rowRole: LineRole): AnalysedLine[] {
  return [...component].flatMap(([index, role]) => (role === rowRole ? (lines[index] ?? []) : []));
}

/** Any line can be the best list of its segment, so a lone ingredient needs an amount and a heading. */
function isWhole(lines: readonly AnalysedLine[], component: Component): boolean {
  const ingredients = listRows(lines, component, 'ingredient');
  const hasList = ingredients.length > 1 || ingredients.some((row) => isAmount(row) && row.position === 'ingredient');
  return hasList && listRows(lines, component, 'step').length > 0;
}

/** Returns true if both components are whole and adjacent, and neither repeats the ingredients of the other. */
function isContinuation(lines: readonly AnalysedLine[], previous: Component, next: Component): boolean {
  const isCopy = isSameList(listRows(lines, previous, 'ingredient'), listRows(lines, next, 'ingredient'));
  const isAdjacent = Math.min(...next.keys()) - Math.max(...previous.keys()) <= MAX_COMPONENT_DISTANCE;
  return isAdjacent && isWhole(lines, previous) && isWhole(lines, next) && !isCopy;
}

/** Returns the run of components around the best list of ingredients, as for a pastry and its filling. */
function findComponents(lines: readonly AnalysedLine[]): Component[] {
  const bestComponent = readComponent(lines);
  const startIndexes = listSegmentStarts(lines);
  if (startIndexes.length === 1) return [bestComponent];

  const runs: Component[][] = [];
  for (const [index, startIndex] of startIndexes.entries()) {
    const component = readComponent(lines, startIndex, startIndexes[index + 1]);
    const previous = runs.at(-1)?.at(-1);
    if (previous === undefined || !isContinuation(lines, previous, component)) runs.push([]);
    runs.at(-1)?.push(component);
  }
  const hasBestIngredient = (component: Component): boolean =>
    [...component.keys()].some((index) => bestComponent.get(index) === 'ingredient');
  return runs.find((run) => run.length > 1 && run.some(hasBestIngredient)) ?? [bestComponent];
}

/** Returns the roles of the lines in a page's lists and, if it has several components, the indexes of their names. */
export function findListRoles(lines: readonly AnalysedLine[]): {
  rolesByIndex: ReadonlyMap<number, LineRole>;
  nameIndexes: ReadonlySet<number>;
} {
  const components = findComponents(lines);
  const nameIndexes = components.map((component) => {
    const startIndex = Math.min(...component.keys());
    return components.length === 1 || component.get(startIndex) === 'heading' ? -1 : findNameIndex(lines, startIndex);
  });
  return {
    rolesByIndex: new Map(components.flatMap((component) => [...component])),
    nameIndexes: new Set(nameIndexes),
  };
}
