import { createAppServices } from '@bootstrap/create-app-services';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import type { PlainDate } from '@domain/planning/plain-date';
import type { Recipe } from '@domain/recipes/recipe';
import { buildRecipe, type RecipeFields } from '@test/builders/recipe-builders';
import { createTestDevice } from '@test/support/test-device';
import { createTestProcess } from '@test/support/test-process';

/** The fake clock's date is the Thursday of this week. */
export const MONDAY = '2027-01-04';
export const FRIDAY = '2027-01-08';
export const NEXT_MONDAY = '2027-01-11';

/** Launches every service on `device`, without the screens. */
export async function createPlanApp(device = createTestDevice()) {
  const { services: deviceServices, terminateProcess } = createTestProcess(device);
  const services = await createAppServices(deviceServices);

  async function addRecipe(title: string, lines: string[] = [], fields: RecipeFields = {}): Promise<Recipe> {
    const recipe = buildRecipe({ title, ingredients: lines.map((line) => parseIngredientLine(line)), ...fields });
    await services.recipeService.saveRecipe(recipe);
    return recipe;
  }

  /** Returns the meal's id. */
  async function planRecipe({ id }: Recipe, date: PlainDate = FRIDAY, scaleFactor = 1): Promise<string> {
    return (await services.planService.addRecipeMeals([{ recipeId: id, date, scaleFactor }]))[0];
  }

  async function listMealLines(weekStart: PlainDate = MONDAY): Promise<string[]> {
    return (await services.planService.listWeekMeals(weekStart)).map(({ date, title }) => `${date} ${title}`);
  }

  return { ...services, device, terminateProcess, addRecipe, planRecipe, listMealLines };
}
