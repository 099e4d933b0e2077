import { parseRecipe } from '@test/support/recipe-text';

const LISTS = '250 g oats\n125 g butter\nMelt the butter.\nStir in the oats.';
const EXPECTED_LISTS = {
  ingredients: ['250 g oats', '125 g butter'],
  steps: ['Melt the butter.', 'Stir in the oats.'],
};

describe('a message', () => {
  it.each([
    '07/01/2027, 18:02 - Priya: Flapjacks',
    'Priya, [07.01.2027 18:02]\nFlapjacks',
    'On 3 Jan 2027, at 10:12, Ruth wrote:\nDear Tom,\nFlapjacks',
    'From: Alex\nSubject: RE: those bars\nMorning!\nFlapjacks',
    "Hi Kate! Here's the recipe for the flapjacks:",
    'hey, this is my flapjacks recipe',
    'ok so for the flapjacks you need',
  ])('has its title in %j', (opening) => {
    expect(parseRecipe(`${opening}\n${LISTS}`)).toMatchObject({ title: 'Flapjacks', ...EXPECTED_LISTS });
  });

  it.each(['Morning Rolls', 'Morning glory muffins', 'How to make flapjacks', '10 minute flapjacks'])(
    'keeps the title %j',
    (title) => {
      expect(parseRecipe(`${title}\n${LISTS}`)).toMatchObject({ title, ...EXPECTED_LISTS });
    },
  );

  it.each(['See you soon\nJo x', 'All the best,\nAlex Reed\n14 High Street\n0113 496 0000\n07700 900000'])(
    'has the closing %j moved to the notes',
    (notes) => {
      expect(parseRecipe(`Flapjacks\n${LISTS}\n${notes}`)).toMatchObject({ notes, ...EXPECTED_LISTS });
    },
  );

  it('has a step after its numbered list', () => {
    const text = 'Flapjacks\n250 g oats\n1. Mix.\n2. Bake.\nCut into bars.\nLet me know how it goes';

    expect(parseRecipe(text)).toMatchObject({
      steps: ['Mix.', 'Bake.', 'Cut into bars.'],
      notes: 'Let me know how it goes',
    });
  });

  it('has long steps with bare numbers and no full stops', () => {
    const steps = ['Melt the butter with the syrup over a very low heat', 'Stir in the oats'];

    expect(parseRecipe(`Flapjacks\n250 g oats\n125 g butter\n1 ${steps[0]}\n2 ${steps[1]}`).steps).toEqual(steps);
  });

  it.each(['20 mins at 180', '180C until golden', 'Lightly grease a tin'])('has %j read as a step', (step) => {
    expect(parseRecipe(`Flapjacks\n250 g oats\n125 g butter\n${step}\nCut while warm`).steps).toEqual([
      step,
      'Cut while warm',
    ]);
  });
});

describe('a recipe card', () => {
  it.each([
    ['Yield: 4 1x Category: Snack Method: Baking', { servings: 4, tagNames: ['Snack'], notes: 'Method: Baking' }],
    ['Method: Stovetop', { notes: 'Method: Stovetop' }],
    ['Course Breakfast, Snack\nCuisine British', { tagNames: ['Breakfast', 'Snack', 'British'] }],
    ['Active: 5 mins, oven time 25 mins', { prepMinutes: 5, cookMinutes: 25 }],
    ['Serves\nServes 4', { servings: 4 }],
    ['Cuts into 10 bars', { servings: 10, yieldText: '10 bars' }],
    ['25 minutes', { cookMinutes: 25 }],
    ['4.8 from 12 votes', { notes: '4.8 from 12 votes' }],
    ['Oven: 180°C', { notes: 'Oven: 180°C' }],
    ['| Prep | Serves |\n|---|---|\n| 20 min | 8 |', { prepMinutes: 20, servings: 8 }],
  ])('has fields in %j', (header, expectedFields) => {
    expect(parseRecipe(`Flapjacks\n${header}\n${LISTS}`)).toMatchObject({
      description: null,
      ...EXPECTED_LISTS,
      ...expectedFields,
    });
  });

  it.each([
    ['Things you need', 'To make'],
    ['Ingredients required :-', 'Method of preparation :-'],
    ['Ingredients\nUnits USM\nScale', 'Step-by-step instructions'],
    ['Ingredients', "Here's how to make it:"],
  ])('has lists under %j and %j', (ingredientsHeading, stepsHeading) => {
    const { ingredients, steps } = EXPECTED_LISTS;
    const text = ['Flapjacks', ingredientsHeading, ...ingredients, stepsHeading, ...steps].join('\n');

    expect(parseRecipe(text)).toMatchObject(EXPECTED_LISTS);
  });

  it.each(['How to make flapjacks', 'Stovetop method'])('has its steps under the caption %j', (caption) => {
    expect(parseRecipe(`Flapjacks\n${LISTS.replace('Melt', `${caption}\nMelt`)}`)).toMatchObject({
      ingredients: EXPECTED_LISTS.ingredients,
      steps: [`# ${caption}`, ...EXPECTED_LISTS.steps],
    });
  });

  it('keeps a step that ends like a caption', () => {
    const steps = ['Follow packet instructions', 'Drain'];

    expect(parseRecipe(['Rice', '200 g rice', 'Method', ...steps].join('\n')).steps).toEqual(steps);
  });

  it('has its steps after a list of equipment under the same heading', () => {
    const text = `Flapjacks\n${LISTS.replace('Melt', 'Method\nEquipment\nSquare tin\nMelt')}`;

    expect(parseRecipe(text)).toMatchObject({ ...EXPECTED_LISTS, notes: 'Equipment\nSquare tin' });
  });

  it('has the nutrition above its lists moved to the notes', () => {
    const notes = 'Nutrition: per serving\nkcal\n399';

    expect(parseRecipe(`Flapjacks\n${notes}\nIngredients\n${LISTS}`)).toMatchObject({ notes, ...EXPECTED_LISTS });
  });

  it('has a repeated photo credit moved to the notes', () => {
    expect(parseRecipe(`Flapjacks\n${LISTS.replaceAll('.', '.\nAcme Food Studios')}`)).toMatchObject({
      ...EXPECTED_LISTS,
      notes: 'Acme Food Studios',
    });
  });
});

describe('a list of ingredients', () => {
  it.each([
    ['bullets on one line', '• 250 g oats • 125 g butter'],
    ["a word processor's hollow bullets", 'o\t250 g oats\no\t125 g butter'],
    ['each amount under its name', 'oats\n250 g\nbutter\n125 g'],
    ['each amount above its name', '250 g\noats\n125 g\nbutter'],
    ['letters', 'a) 250 g oats\nb) 125 g butter'],
    ['wiki links', '- 250 g [[oats]]\n- 125 g [[Dairy|butter]]'],
    ['a table header', '| Amount | Ingredient |\n|--|--|\n| 250 g | oats |\n| 125 g | butter |'],
  ])('is read with %s', (_name, list) => {
    expect(parseRecipe(`Flapjacks\n${list}\nMelt the butter.`).ingredients).toEqual(EXPECTED_LISTS.ingredients);
  });

  it.each([
    ['250 gHaferflocken\n2 ELHonig', ['250 g Haferflocken', '2 EL Honig']],
    ['salt\n250 g\noats\n125 g\nbutter', ['salt', '250 g oats', '125 g butter']],
  ])('has each amount of %j with its own name', (list, expectedIngredients) => {
    expect(parseRecipe(`Bars\nIngredients\n${list}\nMethod\nBake.`).ingredients).toEqual(expectedIngredients);
  });

  it.each([
    ['1 onion, peeled and finely\nchopped', ['1 onion, peeled and finely chopped']],
    ['1 onion, chopped finely\nsalt', ['1 onion, chopped finely', 'salt']],
  ])('has the lines of %j joined only within a preparation', (list, expectedIngredients) => {
    expect(parseRecipe(`Soup\nIngredients\n${list}\nMethod\nSimmer.`).ingredients).toEqual(expectedIngredients);
  });
});
