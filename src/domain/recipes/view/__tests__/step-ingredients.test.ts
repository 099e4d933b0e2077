import * as fc from 'fast-check';

import { listSteps } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import {
  buildIngredient,
  buildIngredientSection,
  buildRecipe,
  buildStep,
  buildStepSection,
} from '@test/builders/recipe-builders';

import { listStepIngredients } from '../step-ingredients';

function matchNames(text: string, names: string[]) {
  const recipe = buildRecipe({ ingredients: names.map((name) => ({ name })), steps: [{ id: 'step', text }] });
  return listStepIngredients(recipe, listSteps(recipe)[0]).map(({ ingredient }) => ingredient.name);
}

function matchCakeStep(text: string, stepSectionTitle: string | null) {
  const buildSection = (title: string, names: string[]) =>
    buildIngredientSection(
      names.map((name) => buildIngredient({ id: `${title}: ${name}`, name })),
      title,
    );
  const recipe = buildRecipe({
    ingredientSections: [
      buildSection('Sponge', ['butter', 'sugar', 'eggs']),
      buildSection('For the icing', ['butter', 'icing sugar']),
    ],
    stepSections: [buildStepSection([buildStep({ id: 'step', text })], stepSectionTitle)],
  });
  return listStepIngredients(recipe, listSteps(recipe)[0]).map(({ ingredient, sectionTitle }) => [
    ingredient.id,
    sectionTitle,
  ]);
}

describe('listStepIngredients', () => {
  it.each([
    ['Peel and chop the onion.', ['coriander', 'onion'], ['onion']],
    ['Faire fondre le beurre dans une casserole de cuivre.', ['de farine', 'de beurre'], ['de beurre']],
    ['Calienta el aceite en una sartén.', ['Unas hebras de azafrán', 'aceite'], ['aceite']],
  ])('matches no ingredient by a function word of "%s"', (text, names, expected) => {
    expect(matchNames(text, names)).toEqual(expected);
  });

  it.each([
    ['Servez la tarte aux poires avec le miel.', ['poires', 'miel'], ['miel']],
    ['Top the mutton biryani with mint.', ['mutton', 'mint'], ['mint']],
    ['Sirve la tarta de manzana con la nata.', ['manzanas', 'nata'], ['nata']],
    ['Servite il risotto ai funghi con il prezzemolo.', ['funghi', 'prezzemolo'], ['prezzemolo']],
  ])('matches no food in the name of a dish: "%s"', (text, names, expected) => {
    expect(matchNames(text, names)).toEqual(expected);
  });

  it.each(['Lift the dumplings out of the water.', 'Spray the loaf with water.', 'Set the dish in a water bath.'])(
    'matches no listed water in "%s"',
    (text) => {
      expect(matchNames(text, ['warm water'])).toEqual([]);
    },
  );

  it('matches the head of a compound that ends in an s', () => {
    expect(matchNames('Den Kürbis schälen und würfeln.', ['Hokkaidokürbis', 'Kürbiskerne'])).toEqual([
      'Hokkaidokürbis',
    ]);
  });

  it('lists each ingredient once, in order of mention', () => {
    expect(matchNames('Fry the leek, add rice and stir the leek.', ['rice', 'salt', 'leek'])).toEqual(['leek', 'rice']);
  });

  it.each([
    ['Heat the oil.', 'olive oil'],
    ['Add the TOMATO.', 'tomatoes'],
    ['Remove the bay leaves.', 'bay leaf'],
    ['Add the jalapenos.', 'jalapeño'],
    ['Add the chiles.', 'red chillies'],
    ['Add the bread crumbs.', 'breadcrumbs'],
    ['Add the breadcrumbs.', 'bread crumbs'],
    ['Brown the chicken.', 'boneless chicken thighs'],
    ['Whisk the whites.', 'egg whites'],
    ['Add the balsamic.', 'balsamic vinegar'],
    ['Beat in the vanilla.', 'vanilla bean paste'],
    ['Add the tamarind.', 'tamarind water'],
    ['Sift the icing sugar.', 'icing (powdered) sugar'],
    ['Drain the pasta.', 'spaghetti'],
    ['Soak the wakame.', 'wakame seaweed'],
    ['Slice the skirrets.', 'young skirret'],
    ['Season with pepper.', 'salt and pepper'],
    ['Melt the butter.', 'butter or olive oil'],
    ['Grate the ginger.', 'Ginger 1tbsp'],
    ['Add the half-and-half.', 'half and half'],
    ['Add the broth.', 'chicken stock'],
    ['Stir in the mustard.', 'mustard powder'],
    ['Grind the coriander.', 'coriander seeds'],
    ['Dry the chicken pieces.', 'chicken wings'],
    ['Add the water.', 'mineral water'],
    ['Add the chili garlic sauce.', 'chili garlic sauce'],
    ["Chauffer l'huile.", "huile d'olive"],
    ['玉ねぎを切る', '玉ねぎ'],
  ])('finds in "%s" the ingredient "%s"', (text, name) => {
    expect(matchNames(text, [name])).toEqual([name]);
  });

  it.each([
    ['Bring to the boil.', 'oil'],
    ['Use a large pan.', 'large eggs'],
    ['Line a baking tray.', 'baking powder'],
    ['Add the chicken.', 'chicken stock'],
    ['Add the chicken stock.', 'chicken thighs'],
    ['Crush the garlic.', 'garlic powder'],
    ['Simmer the sauce.', 'soy sauce'],
    ['Fold in the flour mixture.', 'flour'],
    ['Cream the butter.', 'double cream'],
    ['Save some pasta water.', 'water'],
    ['Rinse in cold water.', 'water'],
    ['Add a little water.', 'rose water'],
    ['Add salt and pepper.', 'red bell pepper'],
    ['Slice the peppers.', 'black pepper'],
    ['Add the red wine.', 'white wine'],
    ['Crush a clove of garlic.', 'ground cloves'],
    ['Simmer until tender.', 'cilantro'],
    ['Glaze the whole ham.', 'cloves'],
    ['Shred the meat.', 'walnuts'],
    ['Poach the fish.', 'fish or vegetable stock'],
    ['Knead the dough.', 'pastry scraper'],
    ['Fold in the tomato paste.', 'cherry tomatoes'],
    ['Cream until pale.', 'double cream'],
    ['Cube the butter. Cream until pale.', 'double cream'],
    ['Cube the butter, then cream until pale.', 'double cream'],
  ])('does not find in "%s" the ingredient "%s"', (text, name) => {
    expect(matchNames(text, [name])).toEqual([]);
  });

  it.each([
    ['Add the brown sugar.', ['sugar', 'brown sugar'], ['brown sugar']],
    ['Add the sugar.', ['sugar', 'brown sugar'], ['sugar']],
    ['Add both sugars.', ['sugar', 'brown sugar'], ['sugar', 'brown sugar']],
    ['Add the caster and brown sugar.', ['brown sugar', 'caster sugar'], ['caster sugar', 'brown sugar']],
    ['Add the chicken.', ['chicken or beef stock', 'chicken legs'], ['chicken legs']],
    ['Heat the olive oil until the oil smokes.', ['sesame oil', 'olive oil'], ['olive oil']],
    ['Add the broccoli stems.', ['broccoli florets', 'broccoli stems'], ['broccoli stems']],
    ['Add the lime juice.', ['lime leaves', 'limes'], ['limes']],
    ['Brown the meat.', ['ground beef', 'ground pork'], ['ground beef', 'ground pork']],
  ])('chooses for "%s" among %j', (text, names, expected) => {
    expect(matchNames(text, names)).toEqual(expected);
  });

  it('shows both ingredients that fit with their sections', () => {
    expect(matchCakeStep('Soften the butter.', null)).toEqual([
      ['Sponge: butter', 'Sponge'],
      ['For the icing: butter', 'For the icing'],
    ]);
  });

  it('prefers the section that has the other ingredients of the step', () => {
    expect(matchCakeStep('Beat the butter and eggs.', null)).toEqual([
      ['Sponge: butter', null],
      ['Sponge: eggs', null],
    ]);
  });

  it('prefers the line near the other ingredients of the step', () => {
    const names = ['olive oil', 'leek', 'rice', 'stock', 'peas', 'mint', 'sesame oil'];
    expect(matchNames('Fry the leek in the oil.', names)).toEqual(['leek', 'olive oil']);
  });

  it('takes a plural for one line if the other is far from the ingredients of the step', () => {
    const names = ['yellow onions', 'rice', 'stock', 'peas', 'mint', 'red onions'];
    expect(matchNames('Fry the onions with the rice.', names)).toEqual(['yellow onions', 'rice']);
  });

  it('keeps adjacent lines that fit one mention', () => {
    const names = ['yellow onion', 'red onion', 'stock', 'peas', 'rice'];
    expect(matchNames('Fry the onions with the rice.', names)).toEqual(['yellow onion', 'red onion', 'rice']);
  });

  it.each([
    ['Heat 2 tbsp oil.', 'olive oil'],
    ['Add 1 tsp oil.', 'sesame oil'],
  ])('chooses the line for "%s" by its amount', (text, expectedName) => {
    const recipe = buildRecipe({
      ingredients: [
        { quantity: 60, unit: 'ml', name: 'olive oil' },
        { quantity: 1, unit: 'tsp', name: 'sesame oil' },
      ],
      steps: [{ text }],
    });
    expect(listStepIngredients(recipe, listSteps(recipe)[0])).toMatchObject([{ ingredient: { name: expectedName } }]);
  });

  it.each(['Icing', 'Make the icing:'])('prefers the ingredient section named like "%s"', (title) => {
    expect(matchCakeStep('Beat the butter, sugar and an egg.', title)).toEqual([
      ['For the icing: butter', null],
      ['For the icing: icing sugar', null],
      ['Sponge: eggs', null],
    ]);
  });

  it('finds a product that the note lists', () => {
    const recipe = buildRecipe({
      ingredients: [{ name: 'sage', note: 'thyme, mint' }],
      steps: [{ id: 'step', text: 'Add mint.' }],
    });
    expect(listStepIngredients(recipe, listSteps(recipe)[0])).toMatchObject([{ ingredient: { name: 'sage' } }]);
  });

  it.each([
    ['Das Öl erhitzen und das Hähnchen mit den Eiern braten.', ['Olivenöl', 'Hähnchenbrust', 'Eier'], 'Hühnerbrühe'],
    [
      "Faire revenir les oignons et le poulet dans l'huile.",
      ['oignon', 'blancs de poulet', "huile d'olive"],
      'bouillon de poulet',
    ],
    [
      'Sofríe la cebolla y el pollo con el aceite.',
      ['cebollas', 'pechugas de pollo', 'aceite de oliva'],
      'caldo de pollo',
    ],
    ['Scolare la pasta e mescolare con le uova e il formaggio.', ['spaghetti', 'uovo', 'pecorino'], 'sale'],
    ['Die Sahne mit dem Eis servieren.', ['Sahne'], 'Basmatireis'],
    ['Bak de uien met het gehakt in de olie.', ['ui', 'rundergehakt', 'olijfolie'], 'zout'],
  ])('reads "%s" in its own language', (text, expectedNames, otherName) => {
    expect(matchNames(text, [otherName, ...expectedNames])).toEqual(expectedNames);
  });

  it('returns distinct ingredients for any text', async () => {
    const fragment = fc.constantFrom(
      ...'oil |olive |and |or |of |pepper |white |egg |(|, |1 |constructor |玉'.split('|'),
    );
    const text = fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' }));
    await fc.assert(
      fc.property(text, fc.uniqueArray(text), (stepText, names) => {
        const matchedNames = matchNames(stepText, names);
        expect(matchedNames).toEqual([...new Set(matchedNames)]);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('matches a step of the maximum length against the maximum number of ingredients', () => {
    const names = Array.from({ length: RECIPE_LIMITS.rowCount }, () => 'olive oil');
    expect(matchNames(''.padEnd(RECIPE_LIMITS.stepTextLength, 'oil, '), names)).toEqual(names);
  });
});

it('matches a food that an ingredient names only in brackets', () => {
  expect(matchNames('Stir in the oats.', ['Quaker (rolled oats)', 'milk'])).toEqual(['Quaker (rolled oats)']);
});
