// What the files in test/fixtures/version-1 hold. A new field gets its default here; no existing value changes.
import * as fs from 'node:fs';
import * as path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-1');

const TIMESTAMP = '2027-01-07T12:00:00.000Z';

function readFixturePhoto(fileName: string): string {
  return fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'photos', fileName), 'hex');
}

const SOUP = {
  title: 'Soupe à l’oignon',
  description: 'Sweet, dark and "slow".\nBetter the next day. 🧅',
  source: 'Mémé’s card index',
  notes: 'Freezes well without the toast.',
  prepMinutes: 15,
  cookMinutes: 75,
  servings: 4,
  hasServingCount: true,
  yieldText: 'Serves 4-6',
  isFavourite: true,
  cardColor: '#EFC04A',
  cardPattern: 'waves',
  createdAt: '2026-11-02T10:00:00.000Z',
  updatedAt: '2026-12-03T11:30:15.250Z',
  lastCookedAt: '2027-01-05T19:00:00.000Z',
  tagNames: ['Süß', 'dinner'],
  coverPhotos: [
    {
      width: 40,
      height: 30,
      byteCount: 278,
      crc32: 3562920691,
      content: readFixturePhoto('photo-0--------------.jpg'),
    },
    {
      width: 30,
      height: 40,
      byteCount: 276,
      crc32: 2126672000,
      content: readFixturePhoto('photo-1--------------.jpg'),
    },
  ],
  ingredientSections: [
    {
      title: 'Soup',
      ingredients: [
        { quantity: 5, quantityMax: 6, unit: null, name: 'onions', note: 'thinly sliced' },
        { quantity: 0.3333333333333333, quantityMax: null, unit: 'cup', name: 'butter', note: null },
      ],
    },
    {
      title: 'To serve',
      ingredients: [{ quantity: null, quantityMax: null, unit: null, name: 'Gruyère', note: null }],
    },
  ],
  stepSections: [
    {
      title: null,
      steps: [
        { text: 'Melt the butter.', timerSeconds: null, photos: [] },
        {
          text: 'Brown the onions.',
          timerSeconds: 2700,
          photos: [
            {
              width: 32,
              height: 32,
              byteCount: 274,
              crc32: 2102123579,
              content: readFixturePhoto('photo-2--------------.jpg'),
            },
          ],
        },
      ],
    },
    { title: 'Finish', steps: [{ text: 'Grill at 220°C.', timerSeconds: 90, photos: [] }] },
  ],
};

const TOFU = {
  title: '麻婆豆腐',
  description: null,
  source: null,
  notes: null,
  prepMinutes: null,
  cookMinutes: null,
  servings: 1,
  hasServingCount: false,
  yieldText: null,
  isFavourite: false,
  cardColor: '#E4644F',
  cardPattern: 'none',
  createdAt: '2026-10-01T08:00:00.000Z',
  updatedAt: '2026-10-01T08:00:00.000Z',
  lastCookedAt: null,
  tagNames: [],
  coverPhotos: [],
  ingredientSections: [],
  stepSections: [],
};

const BUILT_IN_TAG_NAMES =
  'pasta salad vegetable meat chicken seafood bakery sauce sandwich breakfast lunch dinner dessert snack drink';

/** In the shape that `readNotebook` returns. */
export const EXPECTED_NOTEBOOK = {
  recipes: [SOUP, TOFU],
  tags: [
    ...BUILT_IN_TAG_NAMES.split(' ').map((name) => ({ name, builtIn: true })),
    { name: 'Süß', builtIn: false },
    { name: 'Unused', builtIn: false },
  ],
  hiddenTagNames: ['meat'],
  shoppingItems: [
    {
      name: 'Onions',
      normalizedName: 'onion',
      quantity: 1.5,
      unit: 'kg',
      note: '+ 2 pcs',
      checked: false,
      addedAt: '2027-01-06T09:00:00.000Z',
      checkedAt: null,
      sourceRecipeIndexes: [1, 0],
    },
    {
      name: 'milk',
      normalizedName: 'milk',
      quantity: null,
      unit: null,
      note: null,
      checked: true,
      addedAt: '2027-01-06T09:05:00.000Z',
      checkedAt: '2027-01-06T17:00:00.000Z',
      sourceRecipeIndexes: [],
    },
  ],
};

export const EXPECTED_TIMERS = [
  {
    id: 'timer-running--------',
    recipeId: 'recipe-0-------------',
    recipeTitle: 'Soupe à l’oignon',
    stepId: 'step-1---------------',
    stepNumber: 2,
    stepText: 'Brown the onions.',
    durationSeconds: 2700,
    state: 'running',
    endsAt: '2027-01-07T12:45:00.000Z',
    remainingSeconds: 2700,
    notificationId: 'timer-running--------',
  },
  {
    id: 'timer-paused---------',
    recipeId: 'recipe-0-------------',
    recipeTitle: 'Soupe à l’oignon',
    stepId: 'step-2---------------',
    stepNumber: 3,
    stepText: 'Grill at 220°C.',
    durationSeconds: 90,
    state: 'paused',
    endsAt: null,
    remainingSeconds: 42,
    notificationId: null,
  },
];

export const EXPECTED_PROGRESS = {
  recipeId: 'recipe-0-------------',
  recipeTitle: 'Soupe à l’oignon',
  scaleFactor: 1.5,
  checkedIngredientIds: ['ingredient-1---------'],
  stepId: 'step-1---------------',
  updatedAt: TIMESTAMP,
};

export const EXPECTED_DRAFT = {
  recipeId: 'draft-recipe---------',
  pendingPhotoTarget: { stepId: 'draft-step-----------' },
  form: {
    title: 'Flatbread',
    description: 'No yeast.',
    prepMinutes: '10',
    cookMinutes: '5',
    servings: '2',
    yieldText: '4 breads',
    source: 'A neighbour',
    notes: 'Try rye.',
    tagIds: ['tag-0----------------'],
    coverPhotos: [
      {
        id: 'photo-3--------------',
        fileName: 'photo-3--------------.jpg',
        width: 48,
        height: 36,
        byteCount: 282,
        crc32: 2007610320,
        createdAt: TIMESTAMP,
      },
    ],
    ingredientSections: [
      {
        id: 'draft-section-0------',
        title: 'Dough',
        rows: [
          { id: 'draft-ingredient-----', quantity: '1 1/', unit: 'cup', name: 'flour', note: 'plain', isNew: false },
        ],
      },
    ],
    stepSections: [
      {
        id: 'draft-section-1------',
        title: '',
        rows: [
          {
            id: 'draft-step-----------',
            text: 'Knead.',
            timer: { minutes: '2', seconds: '30' },
            photos: [
              {
                id: 'photo-4--------------',
                fileName: 'photo-4--------------.jpg',
                width: 24,
                height: 18,
                byteCount: 274,
                crc32: 1176374569,
                createdAt: TIMESTAMP,
              },
            ],
          },
        ],
      },
    ],
  },
};

export const EXPECTED_SETTINGS = {
  hasSeededTags: true,
  hiddenTagNames: ['meat'],
  lastCardStyle: { cardColor: '#EFC04A', cardPattern: 'waves' },
  sortOrder: 'lastCooked',
  appearance: 'dark',
  unitSystem: 'metric',
  lastBackup: { createdAt: TIMESTAMP, outcome: 'saved' },
  lastLaunchItemKey: 'file:12345',
};
