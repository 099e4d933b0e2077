import * as path from 'node:path';

import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { listFileNames } from '@domain/photos/photo';
import { listSteps } from '@domain/recipes/recipe';
import { createImageFile } from '@test/builders/image-builders';
import { buildIngredient, buildIngredientSection } from '@test/builders/recipe-builders';
import { listFieldValues, openNewRecipeEditor, openRecipeEditor } from '@test/support/editor-actions';
import { listShownPhotoPaths, pickLibraryPhoto, pressButtons, typeText } from '@test/support/screen-actions';

const [flour, yeast, passata] = ['flour', 'yeast', 'passata'].map((name) => buildIngredient({ name }));
const doughSection = buildIngredientSection([flour, yeast], 'Dough');
const sauceSection = buildIngredientSection([passata], 'Sauce');
const ingredientSections = [doughSection, sauceSection];

/** Returns the section titles and the ingredient names, from top to bottom. */
const listNames = () => listFieldValues(/^Ingredient .* name$/);

describe('sections and rows', () => {
  it('drops empty rows and empty sections on Save', async () => {
    const { readStoredRecipe } = await openRecipeEditor();
    await pressButtons('Add section of ingredients', 'Step 1 menu', 'Add a timer');
    await typeText('Ingredient 1 name', '  ');
    await typeText('Ingredient 2 name', 'salt');

    await pressButtons('Save');

    const expected = { ingredientSections: [{ ingredients: [{ name: 'salt' }] }], stepSections: [] };
    expect(await readStoredRecipe()).toMatchObject(expected);
  });

  it('reorders sections', async () => {
    const { readStoredRecipe } = await openRecipeEditor({ ingredientSections });

    await pressButtons('Ingredient section 2 menu', 'Move up', 'Save');

    expect((await readStoredRecipe()).ingredientSections).toEqual([sauceSection, doughSection]);
  });

  it('moves a row within its section and then into the next, and keeps its id', async () => {
    const { readStoredRecipe } = await openRecipeEditor({ ingredientSections });

    await pressButtons('Ingredient 1 menu', 'Move down');
    expect(listNames()).toEqual(['Dough', 'yeast', 'flour', 'Sauce', 'passata']);
    await pressButtons('Ingredient 2 menu', 'Move down', 'Save');

    const expectedSections = [{ ingredients: [yeast] }, { ingredients: [flour, passata] }];
    expect((await readStoredRecipe()).ingredientSections).toMatchObject(expectedSections);
  });

  it('moves a step with its timer and its photo', async () => {
    const steps = [{ text: 'Bake.', timerSeconds: 600 }, { text: 'Knead.' }];
    const { device, readStoredRecipe } = await openRecipeEditor({ steps });
    await pressButtons('Step 1 menu');
    await pickLibraryPhoto(device, 'Add photos');

    await pressButtons('Step 1 menu', 'Move down', 'Save');

    expect(listSteps(await readStoredRecipe())).toMatchObject([
      { text: 'Knead.', timerSeconds: null, photos: [] },
      { text: 'Bake.', timerSeconds: 600, photos: [{ width: 40, height: 30 }] },
    ]);
  });

  it('restores a deleted row with Undo', async () => {
    await openRecipeEditor({ ingredientSections });
    await pressButtons('Ingredient 1 menu', 'Delete');
    expect(listNames()).toEqual(['Dough', 'yeast', 'Sauce', 'passata']);

    await pressButtons('Undo');

    expect(listNames()).toEqual(['Dough', 'flour', 'yeast', 'Sauce', 'passata']);
  });

  it('restores a deleted section with Undo, which the keyboard does not cover', async () => {
    await openRecipeEditor({ ingredientSections });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressButtons('Ingredient section 1 menu', 'Delete', 'Delete section');
    expect(listNames()).toEqual(['Sauce', 'passata']);
    expect(dismissKeyboard).toHaveBeenCalled();

    await pressButtons('Undo');

    expect(listNames()).toEqual(['Dough', 'flour', 'yeast', 'Sauce', 'passata']);
  });
});

describe('Paste a list', () => {
  it('turns the clipboard into ingredient rows and sections', async () => {
    const { device } = await openNewRecipeEditor();
    device.system.clipboardText = '- 500 g penne\n\nFor the sauce:\n- 2-3 tomatoes\n- salt';

    await pressButtons('Paste a list of ingredients', 'Paste', 'Add');

    expect(listNames()).toEqual(['', 'penne', 'For the sauce', 'tomatoes', 'salt']);
    expect(listFieldValues(/ quantity$/)).toEqual(['500', '2–3', '']);
  });

  it('appends steps without their numbers', async () => {
    await openRecipeEditor({ steps: [{ text: 'Boil the pasta.' }] });
    await pressButtons('Paste a list of steps');
    await typeText('Text to add', '1. Drain it.\nFor the sauce:\n2. Fry the tomatoes.');

    await pressButtons('Add');

    const expectedValues = ['', 'Boil the pasta.', 'Drain it.', 'For the sauce', 'Fry the tomatoes.'];
    expect(listFieldValues(/^Step /)).toEqual(expectedValues);
  });
});

describe('photos', () => {
  it('reorders the cover photos', async () => {
    const { readStoredRecipe } = await openRecipeEditor({ photoCount: 3 });
    const [first, second, third] = listShownPhotoPaths().map((filePath) => path.basename(filePath));

    await pressButtons('Cover photo 3 of 3', 'Move to the front', 'Cover photo 2 of 3', 'Move later', 'Save');

    expect(listFileNames((await readStoredRecipe()).coverPhotos)).toEqual([third, second, first]);
  });

  it('keeps a photo open above the fields until it is closed', async () => {
    await openRecipeEditor({ photoCount: 2 });
    await pressButtons('Cover photo 2 of 2', 'Keep open while I type');
    await typeText('Title', 'Broth');
    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();

    await pressButtons('Close photo');

    expect(screen.queryByRole('img')).toBeNull();
  });

  it('restores a removed photo with Undo', async () => {
    await openRecipeEditor({ photoCount: 2 });
    const photoPaths = listShownPhotoPaths();
    await pressButtons('Cover photo 1 of 2', 'Remove photo');
    expect(listShownPhotoPaths()).toEqual([photoPaths[1]]);

    await pressButtons('Undo');

    expect(listShownPhotoPaths()).toEqual(photoPaths);
  });

  it('stops at 20 photos and says so', async () => {
    const { device } = await openRecipeEditor({ photoCount: 19 });
    device.photoPicker.pickedUris = [await createImageFile(), await createImageFile()];
    await pressButtons('Add cover photos', 'Choose from library');
    await screen.findByRole('button', { name: 'Save', disabled: false });

    await pressButtons('Add cover photos');

    expect(await device.fileStorage.listFileNames('photos')).toHaveLength(20);
    expect(screen.getByText('You can add up to 20 photos here.')).toBeOnTheScreen();
  });

  it('reports an unreadable image and adds the others', async () => {
    const { device } = await openNewRecipeEditor();
    const imageUri = await createImageFile();
    device.photoPicker.pickedUris = [`${imageUri}.missing`, imageUri];

    await pressButtons('Add cover photos', 'Choose from library');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByText(/^Couldn’t read that photo/)).toBeOnTheScreen();
    expect(listShownPhotoPaths()).toHaveLength(1);
  });

  it('disables Save until the last of two overlapping picks has finished', async () => {
    const { device } = await openNewRecipeEditor();
    device.imageConverter.convertToJpeg = () => new Promise(() => {});
    device.photoPicker.pickedUris = [await createImageFile()];
    await pressButtons('Add cover photos', 'Choose from library');

    device.photoPicker.pickedUris = [];
    await pressButtons('Step 1 menu', 'Add photos', 'Take a photo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['camera', 'Take a photo', 'Camera access is off'],
    ['photoLibrary', 'Choose from library', 'Photo access is off'],
  ] as const)('explains a denied %s permission and offers the settings', async (permission, buttonName, title) => {
    const { device } = await openNewRecipeEditor();
    device.photoPicker.deniedPermission = permission;

    await pressButtons('Add cover photos', buttonName);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await pressButtons('Open settings');

    expect(device.system.openSettingsCount).toBe(1);
  });
});

it('asks before deleting a section that has rows', async () => {
  await openRecipeEditor({ lines: ['salt', 'pepper'] });

  await pressButtons('Ingredient section 1 menu', 'Delete');
  expect(screen.getByText('2 ingredients will go with it.')).toBeOnTheScreen();
  await pressButtons('Cancel');

  expect(listFieldValues(/^Ingredient \d name/)).toEqual(['salt', 'pepper']);
});
