type JsonFields = Readonly<Record<string, unknown>>;

export const MEALIE_RECIPE_ID = '0a1b2c3d-0000-4000-8000-000000000001';

export function buildMealieFile(fields: JsonFields = {}): string {
  return JSON.stringify({
    id: MEALIE_RECIPE_ID,
    name: 'Leek soup',
    slug: 'leek-soup',
    recipe_ingredient: [{ quantity: 2, unit: null, food: { name: 'leeks' }, note: '' }],
    recipe_instructions: [{ title: '', text: 'Simmer the leeks.' }],
    ...fields,
  });
}

export function buildMealieBackupFile(tables: JsonFields = {}): string {
  const id = MEALIE_RECIPE_ID.replaceAll('-', '');
  return JSON.stringify({
    recipes: [{ id, name: 'Leek soup' }],
    recipes_ingredients: [{ recipe_id: id, position: 0, quantity: 2, food_id: 'f1' }],
    ingredient_foods: [{ id: 'f1', name: 'leeks' }],
    recipe_instructions: [{ recipe_id: id, position: 0, text: 'Simmer the leeks.' }],
    ...tables,
  });
}

export function buildTandoorFile(fields: JsonFields = {}): string {
  return JSON.stringify({
    name: 'Leek soup',
    working_time: 0,
    steps: [{ instruction: 'Simmer the leeks.', ingredients: [{ amount: 2, unit: null, food: { name: 'leeks' } }] }],
    ...fields,
  });
}

export function buildMyRecipeBoxFile(fields: JsonFields = {}): string {
  const lists = { ingredients: '2 leeks', instructions: 'Simmer the leeks.' };
  return JSON.stringify([{ uuid: 'A1', title: 'Leek soup', preparationTime: '', ...lists, ...fields }]);
}

export function buildCookmateFile(extraXml = ''): string {
  return `<?xml version="1.0" encoding="utf-8"?>
    <cookbook version="71"><recipe><title>Leek soup</title><ingredient><li>2 leeks</li></ingredient>
    <recipetext><li>Simmer the leeks.</li></recipetext>${extraXml}</recipe></cookbook>`;
}

export function buildCopyMeThatPage(extraHtml = ''): string {
  return `<!DOCTYPE html><head><meta name="copymethat_class_id_version" content="2"></head><body>
    <div class = "recipe"><div id = "name"> Leek soup </div>
    <ul id = "recipeIngredients"><li class= "recipeIngredient"> 2 leeks </li></ul>
    <ol id = "recipeInstructions"><li class = "instruction"> Simmer the leeks. </li></ol>${extraHtml}</div></body>`;
}

export function buildSaffronFile(): string {
  return `Title: Leek soup\nSource: \nOriginal URL: \nYield: 4\nCookbook: \nIngredients:\n\t2 leeks\nInstructions:\n\tSimmer the leeks.`;
}
