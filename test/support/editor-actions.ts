import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createRecipeRepository } from '@infrastructure/sqlite/recipe-repository';
import { generateId } from '@test/builders/recipe-builders';

import { registerCleanup } from './cleanups';
import { launchApp, launchWithRecipes, type SeedRecipe } from './render-app';
import { pressButtons, typeText } from './screen-actions';

export async function openNewRecipeEditor() {
  const app = await launchApp();
  await pressButtons('Add recipe');
  return app;
}

/** Opens a stored recipe titled "Soup" in the editor. `readStoredRecipe` reads it from the database. */
export async function openRecipeEditor(fields: SeedRecipe = {}) {
  const id = generateId();
  const app = await launchWithRecipes({ ...fields, id, title: 'Soup' });
  await pressButtons('Soup', 'Recipe menu', 'Edit');
  const { findRecipe } = createRecipeRepository(await openDatabase(app.device));
  return { ...app, readStoredRecipe: async () => (await findRecipe(id)) as Recipe };
}

export async function pasteRecipe(text: string): Promise<void> {
  await pressButtons('Paste a recipe');
  await typeText('Text to add', text);
  await pressButtons('Fill in the form');
}

export function listFieldValues(labelPattern: RegExp): string[] {
  const elements = screen.queryAllByLabelText(labelPattern);
  return elements.filter(({ type }) => type === 'TextInput').map(({ props }) => props.value);
}

/** Spies on a method of every `TextInput`. The returned function lists the label of the input of each call. */
export function spyOnInputs(methodName: 'focus' | 'render'): () => string[] {
  const spy = jest.spyOn(TextInput.prototype, methodName).mockClear();
  registerCleanup(() => spy.mockRestore());
  return () => spy.mock.contexts.map((input) => (input as { props: Record<string, string> }).props['aria-label']);
}
