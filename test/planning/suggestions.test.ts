import { createPlanApp, MONDAY, NEXT_MONDAY } from './plan-app';

async function createSuggestionApp() {
  const app = await createPlanApp();

  async function addFavourite(title: string, lastCookedAt: string | null, lines: string[] = []) {
    const recipe = await app.addRecipe(title, lines);
    await app.recipeService.setFavourite([recipe.id], true);
    if (lastCookedAt !== null) await app.recipeService.addCookingEntry(recipe.id, lastCookedAt, null);
    return recipe;
  }

  async function listSuggestions(weekStart = MONDAY) {
    return (await app.suggestRecipes(weekStart)).map(({ recipe, reason }) => ({ title: recipe.title, ...reason }));
  }

  return { ...app, addFavourite, listSuggestions };
}

it('suggests favourites neither cooked nor planned recently, the least recently cooked first', async () => {
  const app = await createSuggestionApp();
  await app.addRecipe('Toast');
  await app.addFavourite('Curry', '2026-11-01T19:00:00.000Z');
  await app.addFavourite('Pie', null);
  await app.addFavourite('Soup', '2027-01-01T19:00:00.000Z');
  await app.planRecipe(await app.addFavourite('Stew', null), '2026-12-30');

  expect(await app.listSuggestions()).toEqual([
    { title: 'Pie', kind: 'favourite', lastCookedAt: null },
    { title: 'Curry', kind: 'favourite', lastCookedAt: '2026-11-01T19:00:00.000Z' },
  ]);
});

it.each([
  ['3 spring onions', '2 Scallions, sliced', 'spring onions'],
  ['1 lemon', '2 tbsp lemon juice', 'lemons'],
  ['100 g crème fraîche', '2 tbsp creme fraiche', 'crème fraîche'],
])('matches the planned "%s" with "%s"', async (plannedLine, otherLine, expectedName) => {
  const app = await createSuggestionApp();
  await app.planRecipe(await app.addRecipe('Soup', [plannedLine]));
  await app.addRecipe('Salad', [otherLine]);

  expect(await app.listSuggestions()).toEqual([{ title: 'Salad', kind: 'freshFoods', foodNames: [expectedName] }]);
});

it.each([
  ['4 tomatoes', '2 tbsp tomato paste'],
  ['4 tomatoes', '1 can tomatoes'],
  ['1 bunch basil', '1 tsp dried basil'],
  ['200 g rice', '100 g rice'],
  ['1 onion', '2 onions'],
  ['1 turkey', '1 turkey'],
])('does not match the planned "%s" with "%s"', async (plannedLine, otherLine) => {
  const app = await createSuggestionApp();
  await app.planRecipe(await app.addRecipe('Soup', [plannedLine]));
  await app.addRecipe('Salad', [otherLine]);

  expect(await app.listSuggestions()).toEqual([]);
});

it('ranks a recipe higher the more fresh foods it shares and the fewer others it needs', async () => {
  const app = await createSuggestionApp();
  await app.planRecipe(await app.addRecipe('Soup', ['2 leeks', '1 bunch parsley']));
  await app.addRecipe('Stew', ['1 leek', '1 aubergine', '2 courgettes']);
  await app.addRecipe('Tart', ['1 leek', '2 sprigs parsley']);
  await app.addRecipe('Pie', ['1 leek']);

  expect((await app.listSuggestions()).map(({ title }) => title)).toEqual(['Tart', 'Pie', 'Stew']);
});

it("ignores another week's fresh foods", async () => {
  const app = await createSuggestionApp();
  await app.planRecipe(await app.addRecipe('Soup', ['2 leeks']));
  await app.addRecipe('Pie', ['1 leek']);

  expect(await app.listSuggestions(NEXT_MONDAY)).toEqual([]);
});

it('suggests a recipe once when both reasons apply', async () => {
  const app = await createSuggestionApp();
  await app.planRecipe(await app.addRecipe('Soup', ['2 leeks']));
  await app.addFavourite('Pie', null, ['1 leek']);

  expect(await app.listSuggestions()).toEqual([{ title: 'Pie', kind: 'freshFoods', foodNames: ['leeks'] }]);
});
