import { screen } from '@testing-library/react-native';

import { buildHobnoteZip, buildRecipeRecord } from '@test/builders/archive-builders';
import { buildMeal } from '@test/builders/meal-builders';
import { deliverFile } from '@test/support/file-actions';
import { launchWithRecipes } from '@test/support/render-app';
import { listCardTitles, listCheckboxLabels, pressButtons, pressControl } from '@test/support/screen-actions';

function buildIdentity(title: string, revisionId = 'base') {
  return { title, originId: title, revisionId, ancestorIds: revisionId === 'base' ? [] : ['base'] };
}

const RENAMED_DAL = buildRecipeRecord({ ...buildIdentity('Dal', 'remote'), title: 'Red dal' });

async function launchWithFile(manifestFields: object): Promise<void> {
  const { device } = await launchWithRecipes(
    buildIdentity('Dal'),
    { ...buildIdentity('Flan', 'local'), notes: 'Chill' },
    buildIdentity('Toast'),
  );
  await deliverFile(device, await buildHobnoteZip({ formatVersion: 2, ...manifestFields }));
}

describe('the preview of a Merge', () => {
  const BACKUP = {
    recipes: [
      RENAMED_DAL,
      buildRecipeRecord({ ...buildIdentity('Flan', 'remote'), notes: 'Warm' }),
      buildRecipeRecord(buildIdentity('Stew')),
    ],
    deletions: [{ originId: 'Toast', revisionIds: ['base'] }],
  };

  it('by default adds, updates, keeps both and deletes nothing', async () => {
    await launchWithFile(BACKUP);
    expect(listCheckboxLabels({ checked: true })).toEqual(['Stew']);

    await pressButtons('Merge', 'Done');

    expect(listCardTitles().sort()).toEqual(['Flan', 'Flan (imported)', 'Red dal', 'Stew', 'Toast']);
  });

  it.each([
    ['selects', 'an empty notebook', [], ['Merge its meal plan (1 meal)']],
    ['does not select', 'a notebook with recipes', [{ title: 'Dal' }], []],
  ])('%s the meal plan for %s', async (_selection, _notebook, recipes, expectedLabels) => {
    const { device } = await launchWithRecipes(...recipes);
    const plannedMeals = [buildMeal()];

    await deliverFile(device, await buildHobnoteZip({ formatVersion: 2, recipes: [], plannedMeals }));

    expect(listCheckboxLabels({ checked: true })).toEqual(expectedLabels);
  });

  describe('with a meal that another notebook has removed', () => {
    const OLDER_BACKUP = { plannedMeals: [buildMeal({ id: 'meal' })] };

    async function previewRemoval() {
      const { device } = await launchWithRecipes();
      const openBackup = async (fields: object) => {
        await deliverFile(device, await buildHobnoteZip({ formatVersion: 2, ...fields }));
      };
      await openBackup(OLDER_BACKUP);
      await pressButtons('Merge', 'Done');
      await openBackup({ deletedEntryIds: { meal: ['meal'], contribution: [] } });
      await pressControl('checkbox', 'Merge its meal plan (0 meals)');
      return { openBackup };
    }

    it('offers the emptied plan, and says that it removes meals', async () => {
      await previewRemoval();

      expect(screen.getByText(/removes what was removed there/)).toBeOnTheScreen();
    });

    it('offers to restore the meal from an older file', async () => {
      const { openBackup } = await previewRemoval();
      await pressButtons('Merge', 'Done');

      await openBackup(OLDER_BACKUP);

      expect(listCheckboxLabels({ checked: false })).toEqual(['Bring back meals removed here']);
    });
  });

  it('shows the differences of a conflict, and applies each answer', async () => {
    await launchWithFile(BACKUP);
    await pressButtons('Skip');
    await pressControl('checkbox', 'Toast');
    await pressButtons('Flan, Keep both');
    expect(screen.getByText('Warm')).toBeOnTheScreen();

    await pressButtons('Keep mine', 'Merge', 'Done');

    expect(listCardTitles().sort()).toEqual(['Dal', 'Flan', 'Stew']);
  });
});

describe('one answer for all conflicts', () => {
  async function previewConflicts(flanPhotoCount: number): Promise<void> {
    const { device } = await launchWithRecipes(buildIdentity('Dal', 'local'), {
      ...buildIdentity('Flan', 'local'),
      photoCount: flanPhotoCount,
    });
    const recipes = [RENAMED_DAL, buildRecipeRecord({ ...buildIdentity('Flan', 'remote'), title: 'Egg flan' })];
    await deliverFile(device, await buildHobnoteZip({ formatVersion: 2, recipes }));
  }

  it.each([
    ['Keep mine', ['Dal', 'Flan']],
    ['Use the file’s', ['Egg flan', 'Red dal']],
  ])('applies "%s" to each', async (answer, expectedTitles) => {
    await previewConflicts(0);

    await pressButtons(answer, 'Merge', 'Done');

    expect(listCardTitles().sort()).toEqual(expectedTitles);
  });

  it('keeps both where an update would delete a photo', async () => {
    await previewConflicts(1);

    await pressButtons('Use the file’s', 'Merge', 'Done');

    expect(listCardTitles().sort()).toEqual(['Egg flan', 'Flan', 'Red dal']);
  });
});

it.each([
  [
    ['Update the earlier one', 'Update'],
    ['Flan', 'Red dal', 'Toast'],
  ],
  [
    ['Remove this copy', 'Remove'],
    ['Dal', 'Flan', 'Toast'],
  ],
])('resolves a shared recipe that the notebook had with %j', async (buttonNames, expectedTitles) => {
  await launchWithFile({ kind: 'recipe', recipes: [RENAMED_DAL] });

  await pressButtons(...buttonNames, 'Back');

  expect(listCardTitles().sort()).toEqual(expectedTitles);
});
