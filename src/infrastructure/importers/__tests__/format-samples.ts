import { gunzipSync } from 'node:zlib';

import {
  buildCookmateFile,
  buildCopyMeThatPage,
  buildMealieBackupFile,
  buildMealieFile,
  buildMyRecipeBoxFile,
  buildSaffronFile,
  buildTandoorFile,
} from '@test/builders/app-export-builders';
import {
  buildCroutonFile,
  buildMelaFile,
  buildPaprikaFile,
  buildRecipeKeeperPage,
  buildRecipeKeeperRecipe,
  buildSchemaRecipe,
  buildWebPage,
} from '@test/builders/foreign-file-builders';

/** The same recipe in each format: the format, a file name and the text. */
export const FORMAT_SAMPLES: readonly (readonly [string, string, string])[] = [
  ['Paprika', 'soup.paprikarecipe', gunzipSync(buildPaprikaFile()).toString()],
  ['Mela', 'soup.melarecipe', buildMelaFile()],
  ['Crouton', 'soup.crumb', buildCroutonFile()],
  ['Nextcloud', 'recipe.json', JSON.stringify(buildSchemaRecipe())],
  ['Recipe Keeper', 'recipes.html', buildRecipeKeeperPage([buildRecipeKeeperRecipe()])],
  ['Mealie', 'leek-soup.json', buildMealieFile()],
  ['Mealie backup', 'database.json', buildMealieBackupFile()],
  ['Tandoor', 'recipe.json', buildTandoorFile()],
  ['My Recipe Box', 'recipes_0.json', buildMyRecipeBoxFile()],
  ['Cookmate', 'my_cookbook.xml', buildCookmateFile()],
  ['Copy Me That', 'recipes.html', buildCopyMeThatPage()],
  ['Saffron', 'soup.txt', buildSaffronFile()],
  ['Cooklang', 'Leek soup.cook', '---\nservings: 4\n---\nSimmer the @leeks{2}.'],
  ['CSV', 'soups.csv', 'Title,Ingredients,Steps\nLeek soup,"2 leeks",Simmer the leeks.'],
  ['Markdown', 'soup.md', '# Leek soup\n## Ingredients\n- 2 leeks\n## Method\n1. Simmer the leeks.'],
  ['HTML', 'soup.html', buildWebPage([buildSchemaRecipe()])],
];
