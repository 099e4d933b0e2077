import { strFromU8 } from 'fflate/browser';
import escapeHtml from 'lodash/escape';

import { formatIngredientParts } from '@domain/ingredients/format-ingredient';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { getTotalMinutes } from '@domain/recipes/recipe';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import { formatDuration, formatMinutes } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { COLORS_BY_SCHEME } from '@presentation/theme/colors';

const { text: textColor, mutedText, primary, cardOutline } = COLORS_BY_SCHEME.light;

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.5 -apple-system, Roboto, Helvetica, sans-serif; color: ${textColor};
    overflow-wrap: anywhere; counter-reset: step; }
  header { display: flow-root; }
  img { float: right; margin: 0 0 2mm 8mm; width: 64mm; height: 48mm; object-fit: cover; border-radius: 3mm; }
  h1 { margin: 0 0 2mm; font-size: 24pt; line-height: 1.15; }
  h2 { margin: 7mm 0 2mm; padding-bottom: 1mm; border-bottom: 1px solid ${cardOutline}; color: ${mutedText};
    font-size: 9.5pt; letter-spacing: 0.06em; text-transform: uppercase; }
  h3 { margin: 3mm 0 1mm; color: ${primary}; font-size: 11pt; }
  h2, h3 { break-after: avoid; }
  p, li { margin: 0 0 1.5mm; white-space: pre-line; }
  ul, ol { margin: 0; padding: 0; list-style: none; }
  ul { columns: 2; column-gap: 8mm; break-inside: avoid; }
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

function renderFacts(recipe: RecipeContent): string {
  const renderTime = (label: string, minutes: number | null): string =>
    renderFact(label, minutes === null ? null : formatMinutes(minutes));
  return [
    renderFact(strings.detail.servings, recipe.hasServingCount ? String(recipe.servings) : null),
    renderFact(strings.detail.yield, recipe.yieldText),
    renderTime(strings.detail.prep, recipe.prepMinutes),
    renderTime(strings.detail.cook, recipe.cookMinutes),
    renderTime(strings.detail.total, getTotalMinutes(recipe)),
  ].join('');
}

function renderIngredient(ingredient: IngredientContent): string {
  const { amount, name, note } = formatIngredientParts(ingredient);
  return `<li>${renderText('b', amount)} ${renderText('span', name + note)}</li>`;
}

function renderStep({ text, timerSeconds }: StepContent): string {
  const timerText = timerSeconds === null ? null : `${strings.editor.timer}: ${formatDuration(timerSeconds)}`;
  return `<li>${renderText('span', text)}${renderText('small', timerText)}</li>`;
}

/** The print dialog takes images only as data URIs. */
function renderCover(jpegBytes: Uint8Array | null): string {
  return jpegBytes === null ? '' : `<img alt="" src="data:image/jpeg;base64,${btoa(strFromU8(jpegBytes, true))}">`;
}

/** Returns a self-contained HTML page for `recipe`. */
export function buildPrintHtml(recipe: RecipeContent, coverJpeg: Uint8Array | null): string {
  const ingredientLists = recipe.ingredientSections.map(
    ({ title, ingredients }) => `${renderText('h3', title)}<ul>${ingredients.map(renderIngredient).join('')}</ul>`,
  );
  const stepLists = recipe.stepSections.map(
    ({ title, steps }) => `${renderText('h3', title)}<ol>${steps.map(renderStep).join('')}</ol>`,
  );

  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', recipe.title)}
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
${renderCover(coverJpeg)}
${renderText('h1', recipe.title)}${renderFacts(recipe)}${renderText('p', recipe.description)}
</header>
${renderSection(strings.detail.ingredients, ingredientLists.join(''))}
${renderSection(strings.detail.steps, stepLists.join(''))}
${renderSection(strings.detail.source, renderText('p', recipe.source))}
${renderSection(strings.detail.notes, renderText('p', recipe.notes))}
</body>
</html>`;
}
