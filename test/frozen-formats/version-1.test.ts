import set from 'lodash/set';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { launchApp } from '@test/timeline/timeline-app';
import { readNotebook } from '@test/transfer/transfer-app';

import { openFixtureDatabase, restoreFixtureBackup } from './fixture-apps';
import { createFixtureDevice } from './fixture-files';
import {
  EXPECTED_DRAFT,
  EXPECTED_NOTEBOOK,
  EXPECTED_PROGRESS,
  EXPECTED_SETTINGS,
  EXPECTED_TIMERS,
} from './version-1-content';

async function launchOnFixture() {
  return launchApp(await createFixtureDevice(1));
}

describe('a database of schema 1', () => {
  it('opens with its recipes, photos, tags and shopping list', async () => {
    expect(await readNotebook(await openFixtureDatabase(1))).toEqual(EXPECTED_NOTEBOOK);
  });

  it('opens with its timers', async () => {
    const { timerStore } = await launchOnFixture();

    expect(timerStore.getState().timers).toEqual(EXPECTED_TIMERS);
  });

  it.each([
    [44, false],
    [45, true],
  ])('keeps its 45-minute timer running: after %d minutes, isRinging is %s', async (minutes, expectedIsRinging) => {
    const { advanceMinutes, device } = await launchOnFixture();

    await advanceMinutes(minutes);

    expect(device.alarm.isRinging).toBe(expectedIsRinging);
  });

  it('opens with its cooking progress', async () => {
    const { cookingStore } = await launchOnFixture();

    expect(cookingStore.getState().progressList).toEqual([EXPECTED_PROGRESS]);
  });

  it('opens with its draft', async () => {
    const { draftRepository } = await openFixtureDatabase(1);

    expect(await draftRepository.listDrafts()).toEqual([EXPECTED_DRAFT]);
  });

  it('resumes its draft in the editor, which saves it as a recipe', async () => {
    const { openEditorSession, recipeService } = await launchOnFixture();
    const session = await openEditorSession(EXPECTED_DRAFT.recipeId);

    await session.saveRecipe(set(session.initialForm, 'ingredientSections.0.rows.0.quantity', '1 1/2'));

    expect(await recipeService.findRecipe(EXPECTED_DRAFT.recipeId)).toMatchObject({
      title: 'Flatbread',
      tagIds: EXPECTED_DRAFT.form.tagIds,
      coverPhotos: EXPECTED_DRAFT.form.coverPhotos,
      ingredientSections: [{ title: 'Dough', ingredients: [{ quantity: 1.5, name: 'flour', note: 'plain' }] }],
      stepSections: [{ steps: [{ text: 'Knead.', timerSeconds: 150, photos: [{ id: 'photo-4--------------' }] }] }],
    });
  });

  it('opens with its settings', async () => {
    const { settingsStore } = await launchOnFixture();

    expect(settingsStore.getState().settings).toEqual(EXPECTED_SETTINGS);
  });

  it("keeps every photo file, including the draft's", async () => {
    const { fileStorage } = await openFixtureDatabase(1);

    expect(await fileStorage.listFileNames('photos')).toHaveLength(5);
  });
});

describe('a backup of format version 1', () => {
  it('restores its recipes, photos, tags and shopping list', async () => {
    expect(await readNotebook(await restoreFixtureBackup(1))).toEqual(EXPECTED_NOTEBOOK);
  });

  it('gives its recipes the revisions that release 2.0 derives', async () => {
    const { recipes } = await readNotebook(await restoreFixtureBackup(1));

    expect(recipes.map(({ revisionId }) => revisionId)).toEqual(['legacy:337c8597', 'legacy:4af931f2']);
  });

  // A lower limit refuses existing backups. A higher one writes backups that released versions report as damaged.
  it('is validated with the record limits of that version', () => {
    expect(RECIPE_LIMITS).toMatchObject({
      servings: { min: 1, max: 99 },
      minutes: { min: 0, max: 1440 },
      timerSeconds: { min: 5, max: 86_400 },
      quantity: { min: 0.0001, max: 1_000_000 },
      titleLength: 120,
      descriptionLength: 10_000,
      sourceLength: 2_000,
      notesLength: 200_000,
      yieldTextLength: 200,
      sectionTitleLength: 200,
      unitLength: 40,
      ingredientNameLength: 1_000,
      ingredientNoteLength: 2_000,
      stepTextLength: 20_000,
      tagNameLength: 60,
      photoCount: 20,
      rowCount: 500,
    });
    expect(SHOPPING_LIMITS).toMatchObject({
      itemCount: 10_000,
      quantity: { min: 0.0001, max: 1_000_000 },
      nameLength: 1_000,
      unitLength: 40,
      noteLength: 2_000,
      contributionCount: 2_000,
    });
  });
});
