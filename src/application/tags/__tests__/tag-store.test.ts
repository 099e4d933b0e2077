import { DuplicateTagError, LimitExceededError } from '@domain/errors/errors';
import { BUILT_IN_TAG_KEYS } from '@domain/tags/tag';
import { createTestCoreServices } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

async function launchTags(device?) {
  const services = await createTestCoreServices(device);
  const { getState } = services.tagStore;
  const listCustomNames = () => getState().tags.flatMap(({ name, builtIn }) => (builtIn ? [] : name));
  return { ...services, getState, listCustomNames };
}

describe('seeding', () => {
  it('creates the 15 built-in tags at the first launch', async () => {
    const { tags } = (await launchTags()).getState();

    expect(tags).toHaveLength(15);
    expect(tags).toMatchObject(BUILT_IN_TAG_KEYS.map((builtInKey) => ({ builtIn: true, builtInKey })));
  });

  it.each([true, false])('changes no tag at a later launch with hasSeededTags %s', async (hasSeededTags) => {
    const { getState, settingsStore, device } = await launchTags();
    await settingsStore.getState().updateSettings({ hasSeededTags });

    expect((await launchTags(device)).getState().tags).toEqual(getState().tags);
  });

  it('seeds a new database although hasSeededTags is set', async () => {
    const { keyValueStorage } = await launchTags();

    const { getState } = await launchTags({ ...createTestDevice(), keyValueStorage });

    expect(getState().tags).toHaveLength(15);
  });
});

describe('createTag', () => {
  it.each([
    ['Été', 'éTÉ'],
    ['été', 'e\u0301te\u0301'],
    ['Soße', 'SOSSE'],
    ['супы', 'СУПЫ'],
    ['μεζές', 'ΜΕΖΈΣ'],
    ['one pot', '  One   Pot '],
  ])('rejects a clash between %j and %j', async (name, clashingName) => {
    const { getState, listCustomNames } = await launchTags();
    await getState().createTag(name);

    await expect(getState().createTag(clashingName)).rejects.toThrow(DuplicateTagError);

    expect(listCustomNames()).toEqual([name]);
  });

  it('accepts names that differ by an accent', async () => {
    const { getState, listCustomNames } = await launchTags();

    await getState().createTag('pâte');
    await getState().createTag('pâté');

    expect(listCustomNames()).toHaveLength(2);
  });

  it.each([' ', 'x'.repeat(61)])('rejects the length of %j', async (name) => {
    const { getState } = await launchTags();

    await expect(getState().createTag(name)).rejects.toThrow(LimitExceededError);
  });

  it('creates one tag for a double tap', async () => {
    const { getState, listCustomNames } = await launchTags();

    await Promise.all([getState().createTag('picnic'), getState().createTag('picnic')]);

    expect(listCustomNames()).toEqual(['picnic']);
  });
});

it('finds existing tags and creates each missing one once', async () => {
  const { getState } = await launchTags();

  const tags = await getState().findOrCreateTags(['Zest', 'PASTA', 'été', 'ÉTÉ']);

  expect(tags.map(({ name }) => name)).toEqual(['pasta', 'été', 'Zest']);
});

describe('renameTag', () => {
  it('changes the case of a name', async () => {
    const { getState, listCustomNames } = await launchTags();
    const [tag] = await getState().findOrCreateTags(['bbq']);

    await getState().renameTag(tag.id, 'BBQ');

    expect(listCustomNames()).toEqual(['BBQ']);
  });

  it('rejects the name of another tag', async () => {
    const { getState } = await launchTags();
    const [tag] = await getState().findOrCreateTags(['noodles']);

    await expect(getState().renameTag(tag.id, 'Pasta')).rejects.toThrow(DuplicateTagError);
  });
});

it('removes a deleted tag from its recipes', async () => {
  const { getState, addRecipe, recipeService } = await launchTags();
  const [pastaTag, picnicTag] = await getState().findOrCreateTags(['pasta', 'picnic']);
  const recipe = await addRecipe({ tagIds: [pastaTag.id, picnicTag.id] });

  await getState().deleteTag(picnicTag.id);

  expect((await recipeService.findRecipe(recipe.id)).tagIds).toEqual([pastaTag.id]);
  expect(await getState().countRecipesByTag()).toEqual(new Map([[pastaTag.id, 1]]));
});

it('neither renames nor deletes a built-in tag', async () => {
  const { getState } = await launchTags();
  const { tags } = getState();

  await getState().renameTag(tags[0].id, 'noodles');
  await getState().deleteTag(tags[1].id);

  expect(getState().tags).toEqual(tags);
});

it('hides a built-in tag across a relaunch', async () => {
  const firstApp = await launchTags();
  const { tags } = firstApp.getState();
  await firstApp.getState().setTagHidden(tags[0], true);

  const { getState } = await launchTags(firstApp.device);

  expect(getState().visibleTags).toEqual(tags.slice(1));
});

it('shows a hidden tag again', async () => {
  const { getState } = await launchTags();
  const { tags } = getState();
  await getState().setTagHidden(tags[0], true);

  await getState().setTagHidden(tags[0], false);

  expect(getState().visibleTags).toEqual(tags);
});
