import { parseRecipe } from '@test/support/recipe-text';

const INGREDIENTS = ['250 g oats', '125 g butter'];
const STEPS = ['Melt the butter.', 'Stir in the oats.'];
const LISTS = [...INGREDIENTS, ...STEPS].join('\n');
const EXPECTED_RECIPE = { title: 'Flapjacks', ingredients: INGREDIENTS, steps: STEPS };

it.each([
  '03/05/2027 20:15 - Maman: Flapjacks',
  '08-11-2027 16:02 - Mam: Flapjacks',
  'Hannah Okafor 10:42 AM\nFlapjacks',
  'marcus — Today at 6:14 PM\nanyone got a good oat recipe\ntina — Today at 6:16 PM\nFlapjacks',
  'Here you go hon\nFlapjacks',
  'Gerne! Hier ist ein einfaches Rezept:\nFlapjacks',
  'greenspoon.kitchen\nFlapjacks',
  '142 CAKES AND BISCUITS\nFlapjacks',
  'WEEKNIGHT DINNERS\nFlapjacks',
  'Who else loves oats?! 🙋\nFlapjacks',
  'Ihr habt so oft danach gefragt 🙈\nFlapjacks',
  'Hija, apunta:\nFlapjacks',
  'Recipe for: Flapjacks',
  'Flapjacks\nRecipe:',
  'De : Paul\nObjet : Flapjacks\nÀ : Inès\nBonjour Inès,',
  'Subject: Flapjacks\nHi team,\nSince so many of you asked, here it is!',
  '# Flapjacks\n#recipes/baking',
])('finds the title in %j', (opening) => {
  expect(parseRecipe(`${opening}\n${LISTS}`)).toMatchObject(EXPECTED_RECIPE);
});

it.each([
  'MY GEAR\n12 inch pan: https://example.com/a',
  'Follow @greenspoon for more',
  'Dis-moi en commentaire si tu testes',
  'Give my love to the children.\n12 Orchard Lane\n01584 555 019',
  'Sag Bescheid, ob es geklappt hat. Grüß die Kinder!',
  'What do you bake in summer? 👇',
  'Send this to your oat bestie 🍯',
  'Edit 2: yes you can add raisins',
  '2027-02-03: used 2 apples too',
])('moves the closing %j to the notes', (notes) => {
  expect(parseRecipe(`Flapjacks\n${LISTS}\n${notes}`)).toMatchObject({ ...EXPECTED_RECIPE, notes });
});

it.each([
  'Cut as shown at https://example.com/a',
  'Bake until set. Tag me if you do!',
  'Leave until 10:30',
  'Pour 2 glasses',
  'Top with berries 🍓',
])('keeps the step %j', (step) => {
  expect(parseRecipe(`Flapjacks\n${LISTS}\n${step}`).steps).toEqual([...STEPS, step]);
});

it("moves a video's chapters to the notes", () => {
  const notes = 'Timestamps\n00:00 Introduction\n02:15 Brown butter';

  expect(parseRecipe(['Flapjacks', 'Ingredients', ...INGREDIENTS, notes].join('\n'))).toMatchObject({
    ingredients: INGREDIENTS,
    notes,
  });
});

it.each(['<Media omitted>', 'This message was deleted', '10:43'])("leaves out a messenger's %j", (line) => {
  expect(parseRecipe(`Flapjacks\n${LISTS.replace('\n', `\n${line}\n`)}`)).toMatchObject(EXPECTED_RECIPE);
});

it('does not join a message to the one before it', () => {
  const steps = ['Melt the butter in a small pan over a low heat', 'stir in the oats'];
  const messages = steps.map((step) => `[12/03/2027, 19:12:50] Mum: ${step}`);

  expect(parseRecipe(['Flapjacks', ...INGREDIENTS, ...messages].join('\n')).steps).toEqual(steps);
});

it.each([
  ['4 patatas\n2 cucharadas de aceite', 'Pelas las patatas'],
  ['4 œufs\n100 g de jambon', "J'ajoute le jambon"],
  ['300 g kipfilet\n2 eetlepels kerrie', 'Kip aanbakken met de ui'],
  ['3 bananas\n1 egg', 'Smush bananas'],
  ['4 poireaux\n20 g de beurre', 'Fendre les poireaux'],
  ['1 kg festkochende Kartoffeln\n3 EL Essig', 'Kartoffeln pellen'],
  ['250 g bloem\n2 eieren\nhalve liter melk', 'Klop het beslag glad'],
  ['2 tins chickpeas\n1 onion', 'Onion first, then spices'],
  ['250 g Käse\n2 EL Butter', 'Käse mit der Gabel zerdrücken'],
])('ends the ingredients %j at the step %j', (ingredients, step) => {
  expect(parseRecipe(`Supper\n${ingredients}\n${step}\n180°C, 20 min`).steps).toEqual([step, '180°C, 20 min']);
});

it('splits the ingredients after the name of a section', () => {
  expect(
    parseRecipe('Shawarma\n600 g chicken\n4 flatbreads\nMarinade: 2 tbsp yoghurt, 1 lemon\nGrill.').ingredients,
  ).toEqual(['600 g chicken', '4 flatbreads', '# Marinade', '2 tbsp yoghurt', '1 lemon']);
});

it('finds a heading after an emoji', () => {
  expect(parseRecipe(`Flapjacks 🍯 Ingredients: ${INGREDIENTS.join(', ')}\n${STEPS.join('\n')}`)).toMatchObject(
    EXPECTED_RECIPE,
  );
});

it('reads an outline of bullets', () => {
  const formatItems = (items: string[]) => items.map((item) => `\t\t- ${item}`);
  const lines = ['- Flapjacks', '\t- Ingredients', ...formatItems(INGREDIENTS), '\t- Method', ...formatItems(STEPS)];

  expect(parseRecipe(lines.join('\n'))).toMatchObject(EXPECTED_RECIPE);
});

it('keeps a line in a script that has no lexicon', () => {
  const notes = 'يحفظ في علبة محكمة';

  expect(parseRecipe(`Flapjacks\n${LISTS}\n${notes}`)).toMatchObject({ notes });
});

it('splits neither a title nor a step that enumerates foods', () => {
  const [title, step] = ['Leek, potato and bacon soup', 'Fry with 1 tbsp butter and 2 cloves garlic.'];

  expect(parseRecipe(`${title}\n2 leeks, 3 potatoes\n${step}`)).toMatchObject({
    title,
    ingredients: ['2 leeks', '3 potatoes'],
    steps: [step],
  });
});

it('resumes the steps at the next number after a heading', () => {
  expect(parseRecipe('Flapjacks\n250 g oats\n1. Mix.\nNotes\nAny oats will do.\n2. Bake.').steps.at(-1)).toBe('Bake.');
});

it.each(['The juice of a lemon', 'Extra butter', 'Demerara sugar'])('does not take %j for a step', (ingredient) => {
  expect(parseRecipe(`Cake\n90 g butter\n90 g sugar\n${ingredient}\nMix.`).steps).toEqual(['Mix.']);
});
