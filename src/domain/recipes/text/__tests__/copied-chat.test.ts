import { parseRecipe } from '@test/support/recipe-text';

const INGREDIENTS = ['250 g oats', '125 g butter'];
const STEPS = ['Melt the butter in a small pan over a low heat', 'Stir in the oats and press them into a square tin'];
const NOTE = ['Flapjacks', ...INGREDIENTS, ...STEPS].join('\n');
const EXPECTED_RECIPE = { title: 'Flapjacks', ingredients: INGREDIENTS, steps: STEPS };

it.each([
  '[12/03/2027, 19:12:50] Mum:',
  '[7:12 PM, 3/12/2027] Aunt Jo:',
  '12.03.27, 19:12 - Oma:',
  '12/3/27, 7:12 p. m. - Rosa:',
])('shows the prefix %j as left out', (prefix) => {
  const { lines, ...recipe } = parseRecipe(`${prefix} ${NOTE}`);

  expect(lines.filter(({ role }) => role === 'leftOut')).toMatchObject([{ text: prefix }]);
  expect(recipe).toMatchObject({ ...EXPECTED_RECIPE, needsReview: true });
});

it("moves another sender's message between the steps to the notes", () => {
  const text = `[12/03/2027, 19:12] Mum: ${NOTE}
[12/03/2027, 19:13] Sam: do i grease the tin first
[12/03/2027, 19:14] Mum: Bake for 20 minutes`;

  expect(parseRecipe(text)).toMatchObject({
    steps: [...STEPS, 'Bake for 20 minutes'],
    notes: 'do i grease the tin first',
  });
});

it('keeps a step that another sender adds', () => {
  const text = `[12/03/2027, 19:12] Mum: ${NOTE}\n[12/03/2027, 19:13] Dad: Bake for 20 minutes`;

  expect(parseRecipe(text).steps).toEqual([...STEPS, 'Bake for 20 minutes']);
});

it('keeps every reply of a long chat in the notes', () => {
  const replies = ['ok', 'great', 'on it', 'yes', 'nearly there', 'done', 'wow', 'night', 'bye'];
  const messages = replies.map((reply) => `[12/03/2027, 19:13] Sam: ${reply}`);

  expect(parseRecipe([`[12/03/2027, 19:12] Mum: ${NOTE}`, ...messages].join('\n')).notes).toBe(replies.join('\n'));
});

it.each(['Oat flapjacks', 'oat flapjacks'])('takes %j below an opening without a food as the title', (title) => {
  expect(parseRecipe(['Better late than never', title, ...INGREDIENTS, ...STEPS].join('\n')).title).toBe(title);
});

it.each(['The kids ate all the oats on Sunday', 'we had them with butter last week', 'how is the new oven?'])(
  'moves the small talk %j to the notes',
  (notes) => {
    expect(parseRecipe(`${NOTE}\n${notes}`)).toMatchObject({ ...EXPECTED_RECIPE, notes });
  },
);

it.each([
  ['Clafoutis de mamie', '500 g de cerises\n3 œufs\nMélanger le tout.'],
  ['Pisto de la abuela', '2 calabacines\n1 cebolla\nFríe todo con el aceite.'],
  ['Ciambellone della nonna', '3 uova\n200 g di farina\nMescola tutto.'],
])('does not take the title %j for small talk', (title, lists) => {
  expect(parseRecipe(`${title}\n${lists}`).title).toBe(title);
});

it.each(['Squeeze of lemon', 'Drizzle of honey'])('reads %j as an ingredient', (ingredient) => {
  expect(parseRecipe(['Flapjacks', ...INGREDIENTS, ingredient, ...STEPS].join('\n')).steps).toEqual(STEPS);
});

it.each([
  ['2 eggs\n50 g cheese', 'eggs and cheese in a bowl'],
  ['1 l Rotwein\n1 Orange', 'Alles in den Topf'],
])('ends the ingredients %j at the verbless step %j', (ingredients, step) => {
  expect(parseRecipe(`Supper\n${ingredients}\n${step}`).steps).toEqual([step]);
});

it('does not join the first ingredient to an opening that ends with a preposition', () => {
  const opening = 'alright here is the thing everyone keeps asking about';

  expect(parseRecipe([opening, ...INGREDIENTS, ...STEPS].join('\n')).ingredients).toEqual(INGREDIENTS);
});

it.each([
  ['AW: WG: Flapjacks', 'Flapjacks'],
  ['Re: Pie: apple', 'Pie: apple'],
])('takes the subject %j as the title %j', (subject, title) => {
  expect(parseRecipe([`Subject: ${subject}`, ...INGREDIENTS, ...STEPS].join('\n')).title).toBe(title);
});
