// What the files in test/fixtures/version-2 hold. A new field gets its default here; no existing value changes.
import { readFixturePhoto } from './fixture-files';
import { BUILT_IN_TAGS } from './version-1-content';

const FLOUR = { quantity: 3, quantityMax: null, unit: 'cups', name: 'flour', note: 'sifted' };
const TOMATOES = { quantity: 2, quantityMax: 3, unit: null, name: 'tomatoes', note: 'organic' };
const SEASONING = { quantity: null, quantityMax: null, unit: null, name: 'salt and rosemary', note: null };
const KNEAD_STEP = { text: 'Knead the dough.', timerSeconds: 510 };
const BAKE_STEP = { text: 'Bake for 10 minutes, turn the tin, and bake for 10 to 15 minutes.', timerSeconds: null };

const BREAD_CONTENT = {
  title: 'Focaccia',
  description: 'Soft, oily and "easy".\nBest while warm. 🫒',
  source: 'https://example.co.uk/focaccia',
  notes: 'Freezes well.',
  prepMinutes: 20,
  cookMinutes: 25,
  waitingMinutes: 120,
  servings: 4,
  hasServingCount: true,
  yieldText: '1 tin',
  ingredientSections: [
    { title: 'Dough', ingredients: [FLOUR] },
    { title: 'Topping', ingredients: [TOMATOES, SEASONING] },
  ],
  stepSections: [
    { title: null, steps: [KNEAD_STEP] },
    { title: 'Finish', steps: [BAKE_STEP] },
  ],
};

const COVER_PHOTO = {
  width: 40,
  height: 30,
  byteCount: 278,
  crc32: 3562920691,
  content: readFixturePhoto(2, '001aqyj1gJVZ9xenqFZqR.jpg'),
};
const STEP_PHOTO = {
  width: 32,
  height: 32,
  byteCount: 275,
  crc32: 2027346254,
  content: readFixturePhoto(2, '001jB1N47pZRuKRA7GZUk.jpg'),
};

const BREAD = {
  ...BREAD_CONTENT,
  title: 'Focaccia al pomodoro',
  stepSections: [
    { title: null, steps: [{ ...KNEAD_STEP, photos: [] }] },
    { title: 'Finish', steps: [{ ...BAKE_STEP, photos: [STEP_PHOTO] }] },
  ],
  coverPhotos: [COVER_PHOTO],
  tagNames: ['bakery', 'Für Gäste'],
  isFavourite: true,
  rating: 4,
  changeCounts: { rating: 1, favourite: 1, 'tag:dinner': 1 },
  cardColor: '#EFC04A',
  cardPattern: 'waves',
  originId: '001ZPr58qpWQUO3xyI-pL',
  revisionId: '001BybwR7rIk1Si0bo1K5',
  ancestorIds: ['0012dUuajPqLBa2B3Vj1t'],
  createdAt: '2027-01-07T12:00:00.000Z',
  updatedAt: '2027-01-07T12:20:00.000Z',
  lastCookedAt: '2027-01-05T19:00:00.000Z',
  cookingLog: [
    { id: '001NxGTPcuboO6CR6j9AY', cookedAt: '2027-01-05T19:00:00.000Z', note: 'More rosemary.', isDeleted: false },
    { id: '0017nbuO-B5yf_sDvlazJ', cookedAt: '2027-01-05T19:00:00.000Z', note: null, isDeleted: true },
  ],
  stepLengths: [{ stepKey: '6b1f4c60-1', minutes: 12, changedAt: '2027-01-07T13:00:00.000Z' }],
  earlierVersions: [{ savedAt: '2027-01-07T12:00:00.000Z', content: BREAD_CONTENT }],
};

const SOUP_STEPS = [
  { text: 'Die Linsen waschen.', timerSeconds: null },
  { text: '30 Minuten kochen.', timerSeconds: null },
];

const SOUP_CONTENT = {
  title: 'Linsensuppe',
  description: null,
  source: null,
  notes: 'Nutrition: 300 kcal',
  prepMinutes: null,
  cookMinutes: null,
  waitingMinutes: null,
  servings: 1,
  hasServingCount: false,
  yieldText: null,
  ingredientSections: [
    { title: null, ingredients: [{ quantity: 250, quantityMax: null, unit: 'g', name: 'Linsen', note: null }] },
  ],
  stepSections: [{ title: null, steps: SOUP_STEPS }],
};

/** Imported from `imported.melarecipe`, and then edited. */
const SOUP = {
  ...SOUP_CONTENT,
  description: 'Wie bei Oma.',
  stepSections: [{ title: null, steps: SOUP_STEPS.map((step) => ({ ...step, photos: [] })) }],
  coverPhotos: [],
  tagNames: [],
  isFavourite: false,
  rating: null,
  changeCounts: {},
  cardColor: '#7D8A93',
  cardPattern: 'gingham',
  originId: 'mela:linsensuppe-1',
  revisionId: '001T4ZPU59vKUOdgiSFAb',
  ancestorIds: ['sha256:c8d310249f73f3d30b0db114947c8b2a5e2a1eaa4d937004d704fe1e5caddc5b'],
  createdAt: '2027-01-07T12:20:00.000Z',
  updatedAt: '2027-01-07T12:30:00.000Z',
  lastCookedAt: null,
  cookingLog: [],
  stepLengths: [{ stepKey: '8546c8d7-1', minutes: null, changedAt: '2027-01-07T13:00:00.001Z' }],
  earlierVersions: [{ savedAt: '2027-01-07T12:20:00.000Z', content: SOUP_CONTENT }],
};

const BREAD_MEAL_ID = '001JSmY_vUjjxeVL8PL7Q';

const PLANNED_MEALS = [
  {
    id: BREAD_MEAL_ID,
    date: '2027-01-08',
    position: 0,
    title: 'Focaccia al pomodoro',
    recipeIndex: 0,
    servings: 8,
    scaleFactor: 2,
  },
  {
    id: '0016nZabQjTK4OrOM9-Pn',
    date: '2027-01-08',
    position: 1,
    title: 'Linsensuppe',
    recipeIndex: 1,
    servings: null,
    scaleFactor: 1.5,
  },
  {
    id: '001KXakgFqWlTNnjoie_c',
    date: '2027-01-09',
    position: 2,
    title: 'Leftovers',
    recipeIndex: -1,
    servings: null,
    scaleFactor: 1,
  },
];

const VIEW = { scaleFactor: 2, unitSystem: 'metric', language: 'en', region: 'uk' };
const MEAL_CONTRIBUTION = { remark: '', recipeIndex: 0, mealId: BREAD_MEAL_ID };
const TYPED_CONTRIBUTION = { remark: '', recipeIndex: -1, mealId: null, source: null };

function buildShoppingItem(addedAt: string, checkedAt: string | null, contribution: object) {
  return { addedAt, checked: checkedAt !== null, checkedAt, contributions: [{ ...contribution, addedAt }] };
}

const SHOPPING_ITEMS = [
  buildShoppingItem('2027-01-07T12:30:00.002Z', null, {
    ...MEAL_CONTRIBUTION,
    id: '001qwaXTIKAe9wYTRZDfN',
    name: 'flour',
    amounts: [{ quantity: 750, unit: 'g', isApproximate: true }],
    source: { ingredient: FLOUR, view: VIEW, productIndex: 0 },
  }),
  buildShoppingItem('2027-01-07T12:30:00.001Z', null, {
    ...MEAL_CONTRIBUTION,
    id: '001NKjMFhB70z6KA9zf_4',
    name: 'tomatoes',
    remark: 'organic',
    amounts: [{ quantity: 6, unit: null }],
    source: { ingredient: TOMATOES, view: VIEW, productIndex: 0 },
  }),
  buildShoppingItem('2027-01-07T12:30:00.000Z', null, {
    ...MEAL_CONTRIBUTION,
    id: '001BwzS-_S-PkcmZh2eYG',
    name: 'rosemary',
    amounts: [{ quantity: null, unit: null }],
    source: { ingredient: SEASONING, view: VIEW, productIndex: 1 },
  }),
  buildShoppingItem('2027-01-07T12:40:00.000Z', null, {
    ...TYPED_CONTRIBUTION,
    id: '0016A-vaoNFBEFjBTJm1P',
    name: 'raisins',
    language: 'fr',
    amounts: [{ quantity: 500, unit: 'g' }],
  }),
  buildShoppingItem('2027-01-07T12:50:00.000Z', '2027-01-07T13:00:00.000Z', {
    ...TYPED_CONTRIBUTION,
    id: '001NPTcA_IMJ_PUmddOwY',
    name: 'Zorblax',
    amounts: [{ quantity: null, unit: null }],
  }),
];

/** In the shape that `readNotebook` returns. */
export const EXPECTED_NOTEBOOK = {
  recipes: [BREAD, SOUP],
  tags: [...BUILT_IN_TAGS, { name: 'Für Gäste', builtIn: false }, { name: 'Unused', builtIn: false }],
  hiddenTagNames: ['meat'],
  plannedMeals: PLANNED_MEALS,
  shoppingItems: SHOPPING_ITEMS,
};

const AISLE_ORDER =
  'household produce bakery meat fish dairy frozen tins grains baking spices condiments snacks drinks other';

export const EXPECTED_SHOPPING_PROFILE = {
  aisleOrder: AISLE_ORDER.split(' '),
  productChoices: [
    { productKey: 'grape', name: 'raisins', aisle: 'snacks', isStaple: null },
    { productKey: 'tomato organic', name: 'tomatoes', aisle: 'frozen', isStaple: null },
    { productKey: '"zorblax"', name: 'Zorblax', aisle: 'household', isStaple: true },
  ],
  recentNames: ['Zorblax', 'raisins'],
  addedMealIds: [BREAD_MEAL_ID],
};

export const EXPECTED_DELETIONS = [
  { originId: '001t4JPTnTttIoxE4TC3X', revisionIds: ['001zd7eW_juANrfdTvEpY', '001tjIbbtRUwiGyoYEGEr'] },
];

export const EXPECTED_SHARED_RECIPES = [BREAD, SOUP].map((recipe) => ({
  ...recipe,
  isFavourite: false,
  rating: null,
  lastCookedAt: null,
  cookingLog: [],
  stepLengths: [],
  changeCounts: {},
  earlierVersions: [],
}));
