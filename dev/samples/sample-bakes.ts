import type { SampleRecipe } from './sample-recipe';

export const SAMPLE_BAKES: readonly SampleRecipe[] = [
  {
    title: 'Lemon Drizzle Cake',
    cookingNote: 'Done after 40 minutes in the fan oven.',
    rating: 5,
    prepMinutes: 20,
    cookMinutes: 45,
    servings: 8,
    isFavourite: true,
    tags: ['bakery', 'dessert'],
    color: 'saffron',
    pattern: 'dots',
    ingredients: `Cake:
      200 g butter, softened
      200 g sugar
      4 eggs
      200 g self-raising flour
      Drizzle:
      2 lemons
      80 g sugar`,
    steps: `Cake:
      Heat the oven to 180°C and line a 20 cm tin.
      Beat the butter and sugar for 4 minutes, then beat in the eggs and fold in the flour.
      Bake for 45 minutes, until a skewer comes out clean.
      Drizzle:
      Stir the juice of the lemons into the sugar and spoon it over the warm cake.`,
  },
  {
    title: 'Blueberry Pancakes',
    prepMinutes: 10,
    cookMinutes: 15,
    servings: 3,
    tags: ['breakfast'],
    color: 'plum',
    pattern: 'dots',
    dish: {
      tableColor: '#A9C7E0',
      rimColor: '#FBF8F1',
      foodColor: '#E2A456',
      toppings: [
        { color: '#D8933F', count: 14, radii: [70, 52] },
        { color: '#FBEFC4', count: 7, radii: [48, 46], centerColor: '#F1DFA4' },
        { color: '#3B3F7A', count: 22, radii: [24, 24], centerColor: '#2A2C58' },
      ],
    },
    ingredients: `1½ cups flour
      2 tsp baking powder
      1¼ cups milk
      1 egg
      ¾ cup blueberries`,
    steps: `Whisk the flour, baking powder, milk and egg, and rest for five minutes.
      Ladle into a hot pan, dot with blueberries and cook for 2 minutes a side.`,
  },
  {
    title: 'Flatbread',
    prepMinutes: 25,
    cookMinutes: 10,
    servings: 4,
    tags: ['bakery'],
    color: 'basil',
    pattern: 'stripes',
    ingredients: `250 g flour
      200 g yoghurt
      1 tsp baking powder
      ½ tsp salt`,
    steps: `Knead the flour, yoghurt, baking powder and salt to a soft dough.
      Cover and rest for 15 minutes.
      Roll out thinly and cook in a dry pan for 90 seconds a side.`,
  },
  {
    title: 'Gruyère and Leek Tart',
    prepMinutes: 20,
    cookMinutes: 40,
    servings: 6,
    tags: ['bakery', 'lunch'],
    color: 'slate',
    pattern: 'gingham',
    ingredients: `320 g shortcrust pastry
      3 leeks, sliced
      3 eggs
      200 ml cream
      120 g Gruyère, grated`,
    steps: `Line a 9" tart tin with the pastry and bake blind at 190°C for 15 minutes.
      Soften the leeks, then mix with the eggs, cream and Gruyère.
      Fill the case and bake for 20 to 25 minutes.`,
  },
  {
    title: 'Chocolate Pots',
    prepMinutes: 15,
    waitingMinutes: 120,
    servings: 4,
    tags: ['dessert'],
    color: 'cocoa',
    pattern: 'checks',
    ingredients: `150 g dark chocolate
      300 ml cream
      1 pinch salt`,
    steps: `Bring the cream almost to the boil and pour it over the chocolate.
      Add the salt, stir until smooth and chill in cups for 2 hours.`,
  },
];
