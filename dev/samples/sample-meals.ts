import type { SampleRecipe } from './sample-recipe';

export const SAMPLE_MEALS: readonly SampleRecipe[] = [
  {
    title: 'Shakshouka',
    cookingNote: 'Stop while the yolks still wobble.',
    rating: 4,
    prepMinutes: 10,
    cookMinutes: 25,
    servings: 4,
    isFavourite: true,
    tags: ['breakfast', 'vegetable'],
    color: 'tomato',
    pattern: 'dots',
    dish: {
      tableColor: '#D9B78C',
      rimColor: '#2B2A28',
      foodColor: '#C8401F',
      toppings: [
        { color: '#E0602C', count: 60, radii: [34, 18] },
        { color: '#FFF8EA', count: 5, radii: [92, 78], centerColor: '#F7A81B' },
        { color: '#3F8A3A', count: 46, radii: [15, 7] },
      ],
    },
    ingredients: `Sauce:
      2 tbsp olive oil
      1½ onions, finely chopped
      1 red pepper, sliced
      3 cloves garlic
      800 g tomatoes
      1 tsp cumin
      To finish:
      5 eggs
      1 handful parsley
      salt, to taste`,
    steps: `Sauce:
      Soften the onions, pepper and garlic in the oil for 8 minutes.
      Add the tomatoes and cumin. Simmer uncovered for 10 minutes, until a spoon leaves a trail in the pan.
      To finish:
      Make hollows in the sauce and crack in the eggs.
      Cover and cook for 5 to 7 minutes, until the whites are just set.
      Scatter with parsley, add salt and serve from the pan.`,
    notes: 'The sauce keeps for three days in the fridge.',
  },
  {
    title: 'Tomato Soup',
    description: 'Roasting the tomatoes first makes even winter ones sweet.',
    prepMinutes: 10,
    cookMinutes: 40,
    servings: 4,
    tags: ['vegetable', 'lunch'],
    color: 'tomato',
    pattern: 'gingham',
    ingredients: `1 kg tomatoes, halved
      2 onions, quartered
      2 tbsp olive oil
      500 ml vegetable stock
      1 bunch basil`,
    steps: `Toss the tomatoes and onions in the oil and roast at 200°C for 30 minutes.
      Tip into a pan with 400 ml of the stock and simmer for 10 minutes.
      Blend with the basil, and thin with the rest of the stock if you like.`,
  },
  {
    title: 'Penne all’Arrabbiata',
    prepMinutes: 5,
    cookMinutes: 20,
    servings: 2,
    tags: ['pasta', 'dinner'],
    color: 'apricot',
    pattern: 'stripes',
    dish: {
      tableColor: '#7FA58A',
      rimColor: '#FBF8F1',
      foodColor: '#C9482A',
      toppings: [
        { color: '#E98B3A', count: 70, radii: [58, 17] },
        { color: '#F3AE55', count: 50, radii: [58, 17] },
        { color: '#357A35', count: 9, radii: [30, 15] },
      ],
    },
    ingredients: `200 g penne
      3 tbsp olive oil
      2 cloves garlic, sliced
      1-2 red chillies
      1 tin chopped tomatoes`,
    steps: `Warm the garlic and chillies in the oil until the garlic is pale gold.
      Add the tomatoes and simmer for 15 minutes.
      Boil the penne for 10 minutes, then toss it in the sauce.`,
  },
  {
    title: 'Greek Salad',
    prepMinutes: 15,
    servings: 2,
    tags: ['salad', 'lunch'],
    color: 'sky',
    pattern: 'waves',
    ingredients: `4 tomatoes
      ½ cucumber
      1 red onion
      200 g feta
      12 black olives
      3 tbsp olive oil`,
    steps: `Cut the tomatoes and cucumber into chunks and slice the onion thinly.
      Add the olives, lay the feta on top and pour over the oil.`,
  },
  {
    title: 'Lemon and Thyme Roast Chicken',
    prepMinutes: 15,
    cookMinutes: 80,
    servings: 4,
    isFavourite: true,
    tags: ['chicken', 'dinner'],
    color: 'olive',
    pattern: 'checks',
    ingredients: `1 chicken (about 1.6 kg)
      1 lemon
      6 sprigs thyme
      40 g butter, softened
      750 g potatoes, halved`,
    steps: `Heat the oven to 200°C. Put the lemon and thyme inside the chicken and rub it with the butter.
      Sit it on the potatoes and roast for 1 hr 20 min, until the juices run clear.
      Rest for 15 minutes before carving.`,
  },
  {
    title: 'Miso Salmon',
    prepMinutes: 25,
    cookMinutes: 10,
    servings: 2,
    tags: ['seafood', 'dinner'],
    color: 'blueberry',
    pattern: 'waves',
    ingredients: `2 salmon fillets
      2 tbsp white miso
      1 tbsp honey
      150 g rice`,
    steps: `Spread the miso and honey over the salmon and leave for 20 minutes.
      Simmer the rice for 12 minutes.
      Grill the salmon for 8 minutes, until the edges darken.`,
  },
  {
    title: 'Mint Lemonade',
    prepMinutes: 10,
    servings: 6,
    tags: ['drink'],
    color: 'mint',
    pattern: 'stripes',
    ingredients: `5 lemons
      120 g sugar
      1 bunch mint
      1 l cold water`,
    steps: `Squeeze the lemons and stir in the sugar until it dissolves.
      Blend with the mint for 30 seconds, strain and top up with the water.`,
  },
];
