import uniq from 'lodash/uniq';

import { parseDurationField } from '@domain/parsing/step-text/parse-duration';
import type { ExtraField } from '@domain/recipes/content/raw-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { formatIdentifier } from '@domain/text/letter-case';
import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { readIngredientLines, readStepLines } from './read-lists';
import { findLiteral, readNames, readText, readTexts } from './read-values';
import { decodeImage, isDataUri } from '../containers/decode-image';
import type { ForeignFields } from '../fields/build-foreign-recipe';
import { createRatingField } from '../fields/common-fields';
import { listValues } from '../fields/json-values';

/** Returns the URLs of `property`. They are not decoded as HTML, where "&copy=1" would contain an entity. */
export function listUrls(property: unknown): string[] {
  return listValues(property)
    .map((value) => (isJsonObject(value) ? findLiteral(value.url, value.contentUrl, value['@id']) : findLiteral(value)))
    .map((url) => url.trim().replaceAll('&amp;', '&'));
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Prefers an absolute URL. Apps let the cook type any text, such as a book's title, into `url`. */
function readSource(node: JsonObject, pageUrls: readonly string[]): string {
  const nodeIds = listUrls([node.mainEntityOfPage, node['@id']]).map((id) => id.split('#')[0] ?? '');
  const urls = [...listUrls(node.url), ...pageUrls, ...nodeIds];
  return urls.find(isWebUrl) ?? findLiteral(node.url);
}

/** Sites give a yield both as a bare number and in words, as in ["4", "4 servings"]. */
function readYield(property: unknown): string {
  const texts = uniq(readTexts(property));
  const isBareNumber = (text: string): boolean => /^[\d.]+$/.test(text);
  const describedNumbers = new Set(texts.flatMap((text) => (isBareNumber(text) ? [] : (text.match(/[\d.]+/g) ?? []))));
  return texts.filter((text) => !describedNumbers.has(text)).join(', ');
}

/** Returns a time field as a cook reads it, or an empty string for no time. */
function formatTime(text: string, labels: RecipeLabels): string {
  const seconds = text === '' ? 0 : parseDurationField(text);
  if (seconds === null) return text;
  return seconds === 0 ? '' : labels.formatDuration(seconds);
}

function readTime(property: unknown, labels: RecipeLabels): string {
  const bounds = isJsonObject(property) ? uniq(readTexts([property.minValue, property.maxValue])) : [];
  const boundTexts = bounds.map((bound) => formatTime(bound, labels)).filter((text) => text !== '');
  return bounds.length > 0 ? boundTexts.join(' – ') : readText(property);
}

/** Returns a schema.org name, such as "saturatedFatContent" or "https://schema.org/VeganDiet", in words. */
function formatTerm(term: string): string {
  const name = term.replace(/^https?:\/\/schema\.org\/?/, '');
  return /^[a-z]+$/i.test(name) ? formatIdentifier(name.replace(/(?:Content|Diet)$/, '')) : name;
}

function formatNutrition(value: unknown): string {
  if (!isJsonObject(value)) return readText(value);
  return Object.entries(value)
    .map(([key, amount]) => ({ key, text: readText(amount) }))
    .filter(({ key, text }) => !key.startsWith('@') && text !== '')
    .map(({ key, text }) => `${formatTerm(key)}: ${text}`)
    .join('\n');
}

function readNumber(property: unknown): number {
  return Number(readText(property).replace(',', '.'));
}

function readExtraFields(node: JsonObject, labels: RecipeLabels): ExtraField[] {
  const rating = listValues(node.aggregateRating).find(isJsonObject);
  const performTime = readTime(node.performTime, labels);
  const isRepeatedTime = [node.prepTime, node.cookTime, node.totalTime].some(
    (time) => readTime(time, labels) === performTime,
  );
  const diets = readNames(node.suitableForDiet).map(formatTerm);
  return [
    { label: 'additionalTime', text: isRepeatedTime ? '' : formatTime(performTime, labels) },
    { label: 'equipment', text: readTexts([node.tool, node.supply]).join(', ') },
    { label: 'author', text: uniq(readTexts(node.author)).join(', ') },
    createRatingField(readNumber(rating?.ratingValue), readNumber(rating?.bestRating)),
    { label: 'cookingMethod', text: readNames(node.cookingMethod).join(', ') },
    { label: 'diet', text: diets.filter((diet) => diet !== '').join(', ') },
    { label: 'cost', text: readText(node.estimatedCost) },
    { label: 'keywords', text: readNames(node.keywords).join(', ') },
    { label: 'nutrition', text: listValues(node.nutrition).map(formatNutrition).join('\n') },
  ];
}

/**
 * Maps a schema.org Recipe to fields. `pageUrls` are the addresses of the page that holds it. Only images in data URIs
 * are read. Keywords go to the notes, because sites list too many of them to use as tags.
 */
export function readRecipeNode(
  node: JsonObject,
  labels: RecipeLabels,
  pageUrls: readonly string[] = [],
): ForeignFields {
  return {
    title: readText([node.name, node.headline]),
    description: readTexts(node.description).join('\n'),
    source: readSource(node, pageUrls),
    notes: readTexts([node.notes, node.recipeNotes]).join('\n'),
    yieldText: readYield(node.recipeYield ?? node.yield),
    prepTime: readTime(node.prepTime, labels),
    cookTime: readTime(node.cookTime, labels),
    totalTime: readTime(node.totalTime, labels),
    ingredientLines: readIngredientLines(node),
    stepLines: readStepLines(node),
    extraFields: readExtraFields(node, labels),
    tagNames: readNames([node.recipeCategory, node.recipeCuisine]),
    images: uniq(listUrls(node.image)).filter(isDataUri).map(decodeImage),
  };
}
