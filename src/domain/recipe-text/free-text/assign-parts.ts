import maxBy from 'lodash/maxBy';

import { isCaption, type ScoredLine, scoreLines } from './line-scores';
import { type Block, isListPart, type Part } from './part-headings';
import type { TextLine } from '../lines/text-line';

export type LinesByPart = Readonly<Record<Part, readonly TextLine[]>>;

/** The best assignment of the lines so far that ends in `part`, as a list linked from its last line. */
interface Path {
  readonly part: Part;
  readonly score: number;
  readonly previous: Path | null;
}

const LIST_PARTS = ['ingredients', 'steps'] as const;

/** Some recipes list each component's ingredients above its steps. One measured line among steps is not such a list. */
const RETURN_TO_INGREDIENTS_PENALTY = { atCaption: 7, elsewhere: 14 } as const;

/** Few recipes have steps but no ingredients, whereas many descriptions have a line such as "Serve with rice." */
const NO_INGREDIENTS_PENALTY = 2.5;

/** Returns the cost of going from `fromPart` to `toPart` at `line`. */
function getTransitionPenalty(parts: readonly Part[], fromPart: Part, toPart: Part, line: TextLine): number {
  const distance = parts.indexOf(toPart) - parts.indexOf(fromPart);
  if (distance >= 0) return distance > 1 ? NO_INGREDIENTS_PENALTY : 0;
  if (fromPart !== 'steps' || toPart !== 'ingredients') return Infinity;
  return isCaption(line) ? RETURN_TO_INGREDIENTS_PENALTY.atCaption : RETURN_TO_INGREDIENTS_PENALTY.elsewhere;
}

function extendBestPath(paths: readonly Path[], parts: readonly Part[], part: Part, line: ScoredLine): Path {
  const lineScore = line.scores[isListPart(part) ? part : 'prose'];
  return paths
    .map((previous) => ({
      part,
      score: previous.score - getTransitionPenalty(parts, previous.part, part, line) + lineScore,
      previous,
    }))
    .reduce((bestPath, path) => (path.score > bestPath.score ? path : bestPath));
}

/** Returns the part of each line that maximises the total score, with `parts` in order (the Viterbi algorithm). */
function findBestParts(lines: readonly ScoredLine[], parts: readonly Part[]): Part[] {
  let paths = parts.map((part): Path => ({ part, score: 0, previous: null }));
  for (const line of lines) paths = parts.map((part) => extendBestPath(paths, parts, part, line));

  const bestParts: Part[] = [];
  for (let path = maxBy(paths, 'score'); path?.previous; path = path.previous) bestParts.push(path.part);
  return bestParts.reverse();
}

/**
 * Assigns each line of `blocks` to a part of the recipe. A list without a heading is found by its wording, in the
 * first block that can hold it. `hasTitle` says that the title is known, and so is not the first line.
 */
export function assignParts(blocks: readonly Block[], hasTitle: boolean): LinesByPart {
  const linesByPart: Record<Part, TextLine[]> = { introduction: [], ingredients: [], steps: [], notes: [] };
  const partsWithHeading = new Set(blocks.flatMap(({ part, lines }) => (lines.length > 0 ? part : [])));

  for (const { part, lines } of blocks) {
    const missingParts = LIST_PARTS.filter((list) => !partsWithHeading.has(list) && linesByPart[list].length === 0);
    const isBeforeIngredients =
      partsWithHeading.has('ingredients') && part !== 'ingredients' && linesByPart.ingredients.length === 0;
    const isAfterSteps = part === 'steps' || linesByPart.steps.length > 0;
    const canHoldList = missingParts.length > 0 && !isBeforeIngredients && !isAfterSteps;

    const isTextStart = !hasTitle && lines === blocks[0]?.lines;
    const lineParts = canHoldList ? findBestParts(scoreLines(lines, isTextStart), [part, ...missingParts]) : [];
    lines.forEach((line, index) => linesByPart[lineParts[index] ?? part].push(line));
  }
  return linesByPart;
}
