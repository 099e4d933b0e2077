// The rules that a record must meet to be stored. Every database write and the backup reader apply them, so every
// saved record can be restored. Each function throws `LimitExceededError` or `InvalidRecordError`.
import { InvalidRecordError } from '@domain/errors/errors';
import { assertAtMost, assertInRange } from '@domain/errors/limit-assertions';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { Photo } from '@domain/photos/photo';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import type { CookingHistory } from '@domain/recipes/cooking-log';
import type { CustomStepLength } from '@domain/recipes/custom-step-lengths';
import type { Recipe } from '@domain/recipes/recipe';
import type { IngredientSectionContent, RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import type { RecipeDeletion } from '@domain/recipes/recipe-identity';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { Contribution, ShoppingItem } from '@domain/shopping/shopping-item';
import { assertEntryLimits, assertShoppingLimit } from '@domain/shopping/shopping-limits';
import { cleanLine } from '@domain/text/clean-text';

import {
  assertInteger,
  assertLength,
  assertNotBlank,
  assertNumber,
  assertTimestamp,
  isHexColor,
} from './field-assertions';

type PhotoSize = Pick<Photo, 'width' | 'height'>;

interface StepFields extends StepContent {
  /** Absent in an earlier version. */
  readonly photos?: readonly PhotoSize[];
}

type SectionFields =
  IngredientSectionContent | { readonly title: string | null; readonly steps: readonly StepFields[] };

/** What a stored recipe and a recipe in a file have in common, apart from their sections. */
interface RecipeFields extends Omit<Recipe, 'tagIds' | 'coverPhotos' | 'ingredientSections' | 'stepSections'> {
  readonly coverPhotos: readonly PhotoSize[];
}

function assertValidPhotos(photos: readonly PhotoSize[]): void {
  assertAtMost('photos.length', photos.length, RECIPE_LIMITS.storedPhotoCount);
  for (const { width, height } of photos) {
    assertInteger('photo.width', width, RECIPE_LIMITS.photoDimension);
    assertInteger('photo.height', height, RECIPE_LIMITS.photoDimension);
  }
}

function assertValidIngredient({ quantity, quantityMax, unit, name, note }: IngredientContent): void {
  assertNumber('ingredient.quantity', quantity, RECIPE_LIMITS.quantity);
  assertLength('ingredient.unit', unit, RECIPE_LIMITS.unitLength);
  assertLength('ingredient.name', name, RECIPE_LIMITS.ingredientNameLength);
  assertLength('ingredient.note', note, RECIPE_LIMITS.ingredientNoteLength);
  if (quantityMax === null) return;
  assertNumber('ingredient.quantityMax', quantityMax, RECIPE_LIMITS.quantity);
  if (quantity === null || quantityMax <= quantity) {
    throw new InvalidRecordError(`ingredient.quantityMax is ${quantityMax}, expected above quantity ${quantity}`);
  }
}

function assertValidStep({ text, timerSeconds, photos = [] }: StepFields): void {
  assertLength('step.text', text, RECIPE_LIMITS.stepTextLength);
  assertInteger('step.timerSeconds', timerSeconds, RECIPE_LIMITS.timerSeconds);
  assertValidPhotos(photos);
}

function assertValidSections(sections: readonly SectionFields[]): void {
  let ingredientCount = 0;
  let stepCount = 0;
  for (const section of sections) {
    assertLength('section.title', section.title, RECIPE_LIMITS.sectionTitleLength);
    if ('ingredients' in section) {
      section.ingredients.forEach(assertValidIngredient);
      ingredientCount += section.ingredients.length;
    } else {
      section.steps.forEach(assertValidStep);
      stepCount += section.steps.length;
    }
  }
  assertAtMost('ingredientCount', ingredientCount, RECIPE_LIMITS.rowCount);
  assertAtMost('stepCount', stepCount, RECIPE_LIMITS.rowCount);
}

export function assertValidRevisions({ originId, revisionIds }: RecipeDeletion): void {
  assertNotBlank('originId', originId);
  assertLength('originId', originId, RECIPE_LIMITS.originIdLength);
  for (const revisionId of revisionIds) {
    assertNotBlank('revisionId', revisionId);
    assertLength('revisionId', revisionId, RECIPE_LIMITS.revisionIdLength);
  }
}

/** Checks those of the fields that can change without an edit which are present. */
export function assertValidRecipePatch({ rating, cardColor, cardPattern }: Partial<RecipeFields>): void {
  if (cardColor !== undefined && !isHexColor(cardColor)) {
    throw new InvalidRecordError(`cardColor is "${cardColor}", expected #RRGGBB`);
  }
  if (cardPattern !== undefined && !CARD_PATTERNS.includes(cardPattern)) {
    throw new InvalidRecordError(`cardPattern is "${cardPattern}", expected one of ${CARD_PATTERNS.join(', ')}`);
  }
  assertInteger('rating', rating ?? null, RECIPE_LIMITS.rating);
}

function assertValidCookingHistory({ cookingLog, lastCookedAt }: CookingHistory): void {
  assertTimestamp('lastCookedAt', lastCookedAt);
  assertAtMost('cookingLog.length', cookingLog.length, RECIPE_LIMITS.cookingEntryCount);
  for (const { id, cookedAt, note } of cookingLog) {
    assertLength('cookingEntry.id', id, RECIPE_LIMITS.cookingEntryIdLength);
    assertTimestamp('cookingEntry.cookedAt', cookedAt);
    assertLength('cookingEntry.note', note, RECIPE_LIMITS.cookingNoteLength);
  }
}

function assertValidStepLengths(stepLengths: readonly CustomStepLength[]): void {
  assertAtMost('stepLengths.length', stepLengths.length, RECIPE_LIMITS.rowCount);
  for (const { stepKey, minutes, changedAt } of stepLengths) {
    assertLength('stepLength.stepKey', stepKey, RECIPE_LIMITS.stepKeyLength);
    assertInteger('stepLength.minutes', minutes, RECIPE_LIMITS.stepMinutes);
    assertTimestamp('stepLength.changedAt', changedAt);
  }
}

function assertValidContent(
  recipe: Omit<RecipeContent, 'ingredientSections' | 'stepSections'>,
  sections: readonly SectionFields[],
): void {
  assertNotBlank('title', recipe.title);
  assertLength('title', recipe.title, RECIPE_LIMITS.titleLength);
  assertLength('description', recipe.description, RECIPE_LIMITS.descriptionLength);
  assertLength('source', recipe.source, RECIPE_LIMITS.sourceLength);
  assertLength('notes', recipe.notes, RECIPE_LIMITS.notesLength);
  assertLength('yieldText', recipe.yieldText, RECIPE_LIMITS.yieldTextLength);
  assertInteger('prepMinutes', recipe.prepMinutes, RECIPE_LIMITS.minutes);
  assertInteger('cookMinutes', recipe.cookMinutes, RECIPE_LIMITS.minutes);
  assertInteger('waitingMinutes', recipe.waitingMinutes, RECIPE_LIMITS.waitingMinutes);
  assertInteger('servings', recipe.servings, RECIPE_LIMITS.servings);
  assertValidSections(sections);
}

export function assertValidRecipe(recipe: RecipeFields, sections: readonly SectionFields[]): void {
  assertValidContent(recipe, sections);
  assertAtMost('ancestorIds.length', recipe.ancestorIds.length, RECIPE_LIMITS.ancestorCount);
  assertValidRevisions({ originId: recipe.originId, revisionIds: [...recipe.ancestorIds, recipe.revisionId] });
  assertTimestamp('createdAt', recipe.createdAt);
  assertTimestamp('updatedAt', recipe.updatedAt);
  assertValidRecipePatch(recipe);
  for (const count of Object.values(recipe.changeCounts))
    assertInteger('changeCount', count, RECIPE_LIMITS.changeCount);
  assertValidCookingHistory(recipe);
  assertValidStepLengths(recipe.stepLengths);
  assertValidPhotos(recipe.coverPhotos);
  assertAtMost('earlierVersions.length', recipe.earlierVersions.length, RECIPE_LIMITS.versionCount);
  for (const { savedAt, content } of recipe.earlierVersions) {
    assertTimestamp('version.savedAt', savedAt);
    assertValidContent(content, [...content.ingredientSections, ...content.stepSections]);
  }
}

export function assertValidTagName(name: string): void {
  assertLength('tag.name', name, RECIPE_LIMITS.tagNameLength);
  assertInRange('Cleaned tag name length', cleanLine(name).length, { min: 1, max: RECIPE_LIMITS.tagNameLength });
}

function assertValidContribution(contribution: Contribution): void {
  assertEntryLimits(contribution);
  assertTimestamp('contribution.addedAt', contribution.addedAt);
  if (contribution.source === null) return;
  assertValidIngredient(contribution.source.ingredient);
  assertNumber('view.scaleFactor', contribution.source.view.scaleFactor, {
    min: Number.MIN_VALUE,
    max: Number.MAX_VALUE,
  });
}

export function assertValidShoppingItem(item: Omit<ShoppingItem, 'id'>): void {
  assertShoppingLimit('contributionCount', item.contributions.length);
  if (item.contributions.every(({ amounts }) => amounts.length === 0))
    throw new InvalidRecordError('item.contributions has no amount');
  item.contributions.forEach(assertValidContribution);
  assertTimestamp('item.addedAt', item.addedAt);
  assertTimestamp('item.checkedAt', item.checkedAt);
}
