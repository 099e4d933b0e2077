import type { CardStyle } from '@domain/recipes/card-style';
import type { StepContent } from '@domain/recipes/recipe-content';
import type { RecipeIdentity } from '@domain/recipes/recipe-identity';

import type { ForeignRecipe } from '../foreign-recipe';
import type { PhotoReference, PortableRecipe } from '../manifest';

interface ConversionOptions {
  readonly id: string;
  readonly identity: RecipeIdentity;
  readonly photos: readonly PhotoReference[];
  readonly cardStyle: CardStyle;
  readonly timestamp: string;
}

/** A date before 1970 or in the future is an error of the other app, and may not fit the manifest's date format. */
function getCreationTimestamp(createdAt: string | null, currentTimestamp: string): string {
  if (createdAt === null) return currentTimestamp;
  const creationTime = Date.parse(createdAt);
  return creationTime >= 0 && creationTime <= Date.parse(currentTimestamp) ? createdAt : currentTimestamp;
}

export function convertForeignRecipe(
  { content, isFavourite, rating, tagNames, createdAt, imageStepIndexes = [] }: ForeignRecipe,
  { id, identity, photos, cardStyle, timestamp }: ConversionOptions,
): PortableRecipe {
  const { ingredientSections, stepSections, ...fields } = content;
  const allSteps = stepSections.flatMap(({ steps }) => steps);
  const selectPhotos = (step?: StepContent): PhotoReference[] =>
    photos.filter((_photo, index) => allSteps[imageStepIndexes[index] ?? -1] === step);
  return {
    ...fields,
    ...cardStyle,
    ...identity,
    id,
    isFavourite,
    rating,
    changeCounts: {},
    earlierVersions: [],
    cookingLog: [],
    stepLengths: [],
    createdAt: getCreationTimestamp(createdAt, timestamp),
    updatedAt: timestamp,
    lastCookedAt: null,
    tags: tagNames,
    coverPhotos: selectPhotos(),
    sections: [
      ...ingredientSections.map((section) => ({ ...section, kind: 'ingredient' as const })),
      ...stepSections.map(({ title, steps }) => ({
        kind: 'step' as const,
        title,
        steps: steps.map((step) => ({ ...step, photos: selectPhotos(step) })),
      })),
    ],
  };
}
