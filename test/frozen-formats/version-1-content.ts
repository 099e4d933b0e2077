// What the files in test/fixtures/version-1 hold. A new field gets its default here; no existing value changes.
import { readFixturePhoto } from './fixture-files';

const TIMESTAMP = '2027-01-07T12:00:00.000Z';

const SOUP = {
  title: 'Soupe à l’oignon',
  description: 'Sweet, dark and "slow".\nBetter the next day. 🧅',
  source: 'Mémé’s card index',
  notes: 'Freezes well without the toast.',
  prepMinutes: 15,
  cookMinutes: 75,
  waitingMinutes: null,
  rating: null,
  originId: 'legacy:2026-11-02T10:00:00.000Z:ac614485',
  revisionId: expect.any(String),
  ancestorIds: [],
  earlierVersions: [],
  cookingLog: [],
  stepLengths: [],
  changeCounts: {},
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
      content: readFixturePhoto(1, 'photo-0--------------.jpg'),
    },
    {
      width: 30,
      height: 40,
      byteCount: 276,
      crc32: 2126672000,
      content: readFixturePhoto(1, 'photo-1--------------.jpg'),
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
              content: readFixturePhoto(1, 'photo-2--------------.jpg'),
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
  waitingMinutes: null,
  rating: null,
  originId: 'legacy:2026-10-01T08:00:00.000Z:453661ea',
  revisionId: expect.any(String),
  ancestorIds: [],
  earlierVersions: [],
  cookingLog: [],
  stepLengths: [],
  changeCounts: {},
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

const BUILT_IN_TAG_KEYS =
  'pasta salad vegetable meat chicken seafood bakery sauce sandwich breakfast lunch dinner dessert snack drink';

export const BUILT_IN_TAGS = BUILT_IN_TAG_KEYS.split(' ').map((name) => ({ name, builtIn: true, builtInKey: name }));

const MIGRATED_CONTRIBUTION = { remark: '', amounts: [], mealId: null, source: null, recipeIndex: -1 };
const ONIONS = {
  ...MIGRATED_CONTRIBUTION,
  id: '2027-01-06T09:00:00.000Z/Onions',
  name: 'Onions',
  addedAt: '2027-01-06T09:00:00.000Z',
};
const MILK = {
  ...MIGRATED_CONTRIBUTION,
  id: '2027-01-06T09:05:00.000Z/milk',
  name: 'milk',
  addedAt: '2027-01-06T09:05:00.000Z',
};

/** In the shape that `readNotebook` returns. */
export const EXPECTED_NOTEBOOK = {
  recipes: [SOUP, TOFU],
  tags: [...BUILT_IN_TAGS, { name: 'Süß', builtIn: false }, { name: 'Unused', builtIn: false }],
  hiddenTagNames: ['meat'],
  plannedMeals: [],
  shoppingItems: [
    {
      checked: false,
      addedAt: '2027-01-06T09:00:00.000Z',
      checkedAt: null,
      contributions: [
        {
          ...ONIONS,
          amounts: [
            { quantity: 1.5, unit: 'kg' },
            { quantity: 2, unit: null },
          ],
        },
        { ...ONIONS, id: `${ONIONS.id}/0`, recipeIndex: 1 },
        { ...ONIONS, id: `${ONIONS.id}/1`, recipeIndex: 0 },
      ],
    },
    {
      checked: true,
      addedAt: '2027-01-06T09:05:00.000Z',
      checkedAt: '2027-01-06T17:00:00.000Z',
      contributions: [{ ...MILK, amounts: [{ quantity: null, unit: null }] }],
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
    extraSeconds: 0,
    occurrenceIndex: 0,
    name: null,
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
    extraSeconds: 0,
    occurrenceIndex: 0,
    name: null,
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
    waitingMinutes: '',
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
        sha256: null,
        createdAt: TIMESTAMP,
      },
    ],
    ingredientSections: [
      {
        id: 'draft-section-0------',
        title: 'Dough',
        rows: [{ id: 'draft-ingredient-----', quantity: '1 1/', unit: 'cup', name: 'flour', note: 'plain' }],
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
                sha256: null,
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
  recipeLayout: 'grid',
  language: 'system',
  appearance: 'dark',
  unitSystem: 'metric',
  shoppingOrder: 'newest',
  lastBackup: { createdAt: TIMESTAMP, outcome: 'saved' },
  backupDirectory: null,
  backupPostponedAt: null,
};
