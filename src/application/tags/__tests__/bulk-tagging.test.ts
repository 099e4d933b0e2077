import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { createTestCoreServices } from '@test/support/test-core-services';

/** Stores one recipe for each list of tag names. */
async function createTaggedRecipes(...nameLists: string[][]) {
  const { tagStore, addRecipe, recipeService, generateId } = await createTestCoreServices();
  const { getState } = tagStore;
  const getTag = (name: string) => getState().tags.find((tag) => tag.name === name)!;
  const buildTag = (name: string) => ({ id: generateId(), name, builtIn: false });
  await getState().findOrCreateTags(nameLists.flat());
  const recipeIds: string[] = [];
  for (const names of nameLists) recipeIds.push((await addRecipe({ tagIds: names.map((name) => getTag(name).id) })).id);

  async function readTagNames() {
    const recipes = await Promise.all(recipeIds.map(recipeService.findRecipe));
    return recipes.map((recipe) => recipe!.tagIds.map((tagId) => getState().tags.find(({ id }) => id === tagId)?.name));
  }

  return { ...getState(), recipeService, recipeIds, getTag, buildTag, readTagNames };
}

describe('updateRecipeTags', () => {
  it('appends and removes tags of the given recipes only', async () => {
    const app = await createTaggedRecipes(['old', 'lunch'], ['dinner', 'old'], ['old']);

    await app.updateRecipeTags(app.recipeIds.slice(0, 2), {
      addedTags: [app.getTag('dinner'), app.buildTag('new')],
      removedTagIds: [app.getTag('old').id],
    });

    expect(await app.readTagNames()).toEqual([['lunch', 'dinner', 'new'], ['dinner', 'new'], ['old']]);
  });

  it('reuses the stored tag of the same name, and skips an unknown recipe id', async () => {
    const app = await createTaggedRecipes([]);

    await app.updateRecipeTags([...app.recipeIds, 'unknown'], {
      addedTags: [app.buildTag('DINNER')],
      removedTagIds: [],
    });

    expect(await app.readTagNames()).toEqual([['dinner']]);
  });

  it('rolls back the removals if an added tag is invalid', async () => {
    const app = await createTaggedRecipes(['old']);
    const changes = { addedTags: [app.buildTag('x'.repeat(61))], removedTagIds: [app.getTag('old').id] };

    await expect(app.updateRecipeTags(app.recipeIds, changes)).rejects.toThrow(LimitExceededError);

    expect(await app.readTagNames()).toEqual([['old']]);
  });
});

describe('undoing updateRecipeTags', () => {
  it("restores each recipe's own tags in their order", async () => {
    const nameLists = [['old', 'lunch'], ['dinner', 'old'], []];
    const app = await createTaggedRecipes(...nameLists);
    const changes = { addedTags: [app.getTag('dinner')], removedTagIds: [app.getTag('old').id] };
    const undoChanges = await app.updateRecipeTags(app.recipeIds, changes);

    await undoChanges();

    expect(await app.readTagNames()).toEqual(nameLists);
  });

  it('deletes only the tags that it created', async () => {
    const app = await createTaggedRecipes([]);
    const addedTags = [...(await app.findOrCreateTags(['picnic'])), app.buildTag('party')];
    const undoChanges = await app.updateRecipeTags(app.recipeIds, { addedTags, removedTagIds: [] });

    await undoChanges();

    expect(['picnic', 'party'].filter(app.getTag)).toEqual(['picnic']);
  });

  it('skips a recipe and a tag that have since been deleted', async () => {
    const app = await createTaggedRecipes(['old', 'lunch'], ['lunch']);
    const removedTagIds = [app.getTag('old').id, app.getTag('lunch').id];
    const undoChanges = await app.updateRecipeTags(app.recipeIds, { addedTags: [], removedTagIds });
    await app.deleteTag(app.getTag('old').id);
    await app.recipeService.deleteRecipes(app.recipeIds.slice(1));

    await undoChanges();

    expect(await app.countRecipesByTag()).toEqual(new Map([[app.getTag('lunch').id, 1]]));
  });
});

it('counts tags among the given recipes', async () => {
  const app = await createTaggedRecipes(['lunch'], ['lunch', 'dinner']);

  expect(await app.countRecipesByTag(app.recipeIds.slice(0, 1))).toEqual(new Map([[app.getTag('lunch').id, 1]]));
});

describe('mergeTag', () => {
  it('puts the target at the position of the source, once, and deletes the source', async () => {
    const app = await createTaggedRecipes(['supper', 'pasta'], ['dinner', 'supper'], ['lunch']);

    await app.mergeTag(app.getTag('supper').id, app.getTag('dinner').id);

    expect(await app.readTagNames()).toEqual([['dinner', 'pasta'], ['dinner'], ['lunch']]);
    expect(app.getTag('supper')).toBeUndefined();
  });

  it('does nothing to a built-in source', async () => {
    const app = await createTaggedRecipes(['lunch']);

    await app.mergeTag(app.getTag('lunch').id, app.getTag('dinner').id);

    expect(await app.readTagNames()).toEqual([['lunch']]);
  });

  it('keeps the source if the target is the source or is unknown', async () => {
    const app = await createTaggedRecipes(['supper']);
    const { id } = app.getTag('supper');

    await expect(app.mergeTag(id, id)).rejects.toThrow(InvalidRecordError);
    await expect(app.mergeTag(id, 'unknown')).rejects.toThrow('FOREIGN KEY');

    expect(await app.readTagNames()).toEqual([['supper']]);
  });
});

it('deletes only the unused custom tags', async () => {
  const app = await createTaggedRecipes(['supper']);
  await app.findOrCreateTags(['picnic', 'party']);

  await app.deleteUnusedTags();

  expect(['supper', 'lunch', 'picnic', 'party'].filter(app.getTag)).toEqual(['supper', 'lunch']);
});
