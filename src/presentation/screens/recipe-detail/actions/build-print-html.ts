import { strFromU8 } from 'fflate/browser';
import escapeHtml from 'lodash/escape';

import { formatIngredientParts, joinIngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { getTotalMinutes } from '@domain/recipes/recipe';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import type { Strings } from '@presentation/i18n/strings';
import { COLORS_BY_SCHEME } from '@presentation/theme/colors';

const { text: textColor, mutedText, primary, cardOutline } = COLORS_BY_SCHEME.light;

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.5 -apple-system, Roboto, Helvetica, sans-serif; color: ${textColor};
    overflow-wrap: anywhere; counter-reset: step; }
  header { display: flow-root; }
  img { object-fit: cover; border-radius: 3mm; }
  header img { float: right; margin: 0 0 2mm 8mm; width: 64mm; height: 48mm; }
  li img { margin: 1.5mm 2mm 0 0; width: 40mm; height: 30mm; }
  h1 { margin: 0 0 2mm; font-size: 24pt; line-height: 1.15; }
  h2 { margin: 7mm 0 2mm; padding-bottom: 1mm; border-bottom: 1px solid ${cardOutline}; color: ${mutedText};
    font-size: 9.5pt; letter-spacing: 0.06em; text-transform: uppercase; }
  h3 { margin: 3mm 0 1mm; color: ${primary}; font-size: 11pt; }
  h2, h3 { break-after: avoid; }
  p, li { margin: 0 0 1.5mm; white-space: pre-line; }
  ul, ol { margin: 0; padding: 0; list-style: none; }
  ul { columns: 2; column-gap: 8mm; break-inside: avoid; }
  ul + ul, ol + ol { margin-top: 3mm; padding-top: 3mm; border-top: 1px dashed ${mutedText}; }
  li { break-inside: avoid; }
  ol li { position: relative; margin-bottom: 2.5mm; padding-left: 8mm; counter-increment: step; }
  ol li::before { content: counter(step); position: absolute; left: 0; color: ${primary}; font-weight: bold; }
  .fact { display: inline-block; margin: 1mm 6mm 3mm 0; }
  small { display: block; color: ${mutedText}; }
`;

/** Returns `text` escaped inside a `tagName` element, or nothing for null. All user input passes through here. */
function renderText(tagName: string, text: string | null): string {
  return text === null ? '' : `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderSection(title: string, html: string): string {
  return html === '' ? '' : renderText('h2', title) + html;
}

function renderFact(label: string, value: string | null): string {
  return value === null ? '' : `<span class="fact">${renderText('small', label)}${renderText('b', value)}</span>`;
}

function renderFacts(recipe: RecipeContent, strings: Strings, scaleFactor: number): string {
  const renderTime = (label: string, minutes: number | null): string =>
    renderFact(label, minutes === null ? null : strings.time.formatMinutes(minutes));
  return [
    renderFact(strings.detail.servings, recipe.hasServingCount ? String(recipe.servings) : null),
    renderFact(strings.detail.yield, recipe.yieldText),
    renderFact(strings.recipeLabels.scale, scaleFactor === 1 ? null : strings.scaling.formatMultiple(scaleFactor)),
    renderTime(strings.detail.prep, recipe.prepMinutes),
    renderTime(strings.detail.cook, recipe.cookMinutes),
    renderTime(strings.detail.waiting, recipe.waitingMinutes),
    renderTime(strings.detail.total, getTotalMinutes(recipe)),
  ].join('');
}

function renderIngredient(ingredient: IngredientContent, strings: Strings): string {
  const parts = formatIngredientParts(ingredient, strings.decimalMark);
  return `<li>${renderText('b', parts.amount)} ${renderText('span', joinIngredientParts({ ...parts, amount: '' }))}</li>`;
}

function renderStep({ text, timerSeconds }: StepContent, jpegs: readonly Uint8Array[], strings: Strings): string {
  const timerText =
    timerSeconds === null ? null : strings.detail.formatTimer(strings.time.formatDuration(timerSeconds));
  return `<li>${renderText('span', text)}${renderText('small', timerText)}<div>${jpegs.map(renderPhoto).join('')}</div></li>`;
}

/** The print dialog takes images only as data URIs. */
function renderPhoto(jpegBytes: Uint8Array): string {
  return `<img alt="" src="data:image/jpeg;base64,${btoa(strFromU8(jpegBytes, true))}">`;
}

interface PrintedPhotos {
  readonly coverJpegs: readonly Uint8Array[];
  /** By the index of the step across all sections. */
  readonly stepJpegs: readonly (readonly Uint8Array[])[];
}

/** Returns a self-contained HTML page for `recipe`, which is already scaled by `scaleFactor`. */
export function buildPrintHtml(
  recipe: RecipeContent,
  { coverJpegs, stepJpegs }: PrintedPhotos,
  strings: Strings,
  scaleFactor: number,
): string {
  const ingredientLists = recipe.ingredientSections.map(
    ({ title, ingredients }) =>
      `${renderText('h3', title)}<ul>${ingredients.map((ingredient) => renderIngredient(ingredient, strings)).join('')}</ul>`,
  );
  let stepIndex = 0;
  const stepLists = recipe.stepSections.map(
    ({ title, steps }) =>
      `${renderText('h3', title)}<ol>${steps.map((step) => renderStep(step, stepJpegs[stepIndex++] ?? [], strings)).join('')}</ol>`,
  );

  return `<!DOCTYPE html>
<html lang="${strings.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', recipe.title)}
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
${coverJpegs.map(renderPhoto).join('')}
${renderText('h1', recipe.title)}${renderFacts(recipe, strings, scaleFactor)}${renderText('p', recipe.description)}
</header>
${renderSection(strings.detail.ingredients, ingredientLists.join(''))}
${renderSection(strings.detail.steps, stepLists.join(''))}
${renderSection(strings.detail.source, renderText('p', recipe.source))}
${renderSection(strings.detail.notes, renderText('p', recipe.notes))}
</body>
</html>`;
}
