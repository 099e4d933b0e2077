import { formatAmount } from '@domain/ingredients/format-ingredient';
import { scaleRange } from '@domain/quantities/scale-range';

import type { AmountView } from './amount-view';
import { normalizeSum } from './compound-measures';
import { convertMeasure, getBaseAmount, isInSystem, type Measure } from './convert-measure';
import { findMeasureGroups, type MeasureGroup } from './find-measures';
import { resolveFluidOunces } from './fluid-ounces';
import { getMeasureRole } from './measure-role';
import type { WrittenMeasure } from './read-measure';
import { getSentenceContext } from './sentence-context';
import { convertTemperatures } from './temperatures';

export interface StepTextSegment {
  readonly text: string;
  /** True for text that the view adds, such as " (200 g)". */
  readonly isAnnotation: boolean;
}

/** The end of the product name that follows a measure. */
const PRODUCT_END = /[^a-z -]| (?:and|or|to|in|into|with|over|for|until)\b/;

function scaleMeasure(measure: Measure, scaleFactor: number): Measure {
  return { ...measure, ...scaleRange(measure, scaleFactor) };
}

/** Returns `measure` multiplied by `scaleFactor`, in its written units. */
function formatScaledMeasure(measure: WrittenMeasure, scaleFactor: number): string {
  if (measure.terms === undefined) return formatAmount(scaleMeasure(measure, scaleFactor));
  const [first, remainder] = measure.terms;
  return normalizeSum(scaleMeasure(first, scaleFactor), scaleMeasure(remainder, scaleFactor))
    .map(formatAmount)
    .join(measure.unitDefinition.dimension === 'mass' ? ' ' : ' + ');
}

/** Returns the amounts to show after `group`: none where the text already says what `view` asks for. */
function listShownAmounts(text: string, group: MeasureGroup, view: AmountView): string[] {
  const context = getSentenceContext(text, group);
  const role = getMeasureRole(text.slice(group.start, group.end), getBaseAmount(group.measures[0]), context);
  if (role === 'equipment') return [];

  const scaleFactor = role === 'total' ? view.scaleFactor : 1;
  const [productName = ''] = context.after.split(PRODUCT_END, 1);
  const measures = resolveFluidOunces(group.measures, productName);
  const listScaledAmounts = (writtenMeasures: readonly WrittenMeasure[]): string[] =>
    scaleFactor === 1 ? [] : writtenMeasures.map((measure) => formatScaledMeasure(measure, scaleFactor));
  const { unitSystem } = view;
  if (unitSystem === 'asWritten') return listScaledAmounts(measures);

  const targetMeasures = measures.filter((measure) => isInSystem(measure, unitSystem));
  if (targetMeasures.length > 0) return listScaledAmounts(targetMeasures);
  const [converted] = measures.flatMap(
    (measure) => convertMeasure(scaleMeasure(measure, scaleFactor), unitSystem) ?? [],
  );
  return converted === undefined ? listScaledAmounts(measures) : [formatAmount(converted)];
}

/**
 * Splits `text` at each weight, volume and temperature that `view` changes, and inserts the changed value after it.
 * The segments that are not annotations concatenate to `text`.
 */
export function getStepTextSegments(text: string, view: AmountView): StepTextSegment[] {
  if (view.scaleFactor === 1 && view.unitSystem === 'asWritten') return [{ text, isAnnotation: false }];

  // Web pages put no-break and thin spaces between a number and its unit. Every character keeps its index.
  const plainText = text.replace(/[\t\u00a0\u2009\u202f]/g, ' ');
  const annotations = [
    ...findMeasureGroups(plainText).map((group) => ({
      end: group.end,
      text: listShownAmounts(plainText, group, view).join(' / '),
    })),
    ...(view.unitSystem === 'asWritten' ? [] : convertTemperatures(plainText, view.unitSystem)),
  ]
    .filter((annotation) => annotation.text !== '')
    .sort((first, second) => first.end - second.end);

  const segments: StepTextSegment[] = [];
  let index = 0;
  for (const annotation of annotations) {
    segments.push(
      { text: text.slice(index, annotation.end), isAnnotation: false },
      { text: ` (${annotation.text})`, isAnnotation: true },
    );
    index = annotation.end;
  }
  if (index < text.length || segments.length === 0) segments.push({ text: text.slice(index), isAnnotation: false });
  return segments;
}
