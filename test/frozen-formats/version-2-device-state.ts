// What test/fixtures/version-2 holds beyond a backup. A new field gets its default here; no existing value changes.

/** When the fixture was written. */
export const TIMESTAMP = '2027-01-07T13:01:00.000Z';

const BREAD_ID = '001-BUq7cPImZz7nwhjDd';
const KNEAD_STEP_ID = '001zke_L2EZy-pn8AF1J1';
const BAKE_STEP_ID = '00141Y0_4J2pQNB464CR6';
const BAKE_TIMER_ID = '001qSYFvX7y8FYqXj7Vyk';

export const EXPECTED_TIMERS = [
  {
    id: BAKE_TIMER_ID,
    recipeId: BREAD_ID,
    recipeTitle: 'Focaccia al pomodoro',
    stepId: BAKE_STEP_ID,
    stepNumber: 2,
    stepText: 'Bake for 10 minutes, turn the tin, and bake for 10 to 15 minutes.',
    durationSeconds: 600,
    extraSeconds: 300,
    occurrenceIndex: 1,
    name: 'Turn the tin and bake',
    state: 'running',
    endsAt: '2027-01-07T13:11:00.000Z',
    remainingSeconds: 600,
    notificationId: BAKE_TIMER_ID,
  },
  {
    id: '001aqAFWpzdUo8Oe4DDFd',
    recipeId: null,
    recipeTitle: null,
    stepId: null,
    stepNumber: null,
    stepText: null,
    durationSeconds: 240,
    extraSeconds: 0,
    occurrenceIndex: null,
    name: 'Tea',
    state: 'paused',
    endsAt: null,
    remainingSeconds: 180,
    notificationId: null,
  },
];

export const EXPECTED_PROGRESS = {
  recipeId: BREAD_ID,
  recipeTitle: 'Focaccia al pomodoro',
  scaleFactor: 2,
  checkedIngredientIds: ['001pvOBp4UCR5-583f7oY'],
  stepId: BAKE_STEP_ID,
  updatedAt: '2027-01-07T13:00:00.000Z',
};

export const EXPECTED_TIMELINE_SESSION = {
  serveAt: 29988900,
  hasAlerts: true,
  updatedAt: 29988781,
  previousOffsets: { [BAKE_STEP_ID]: -20, '001JXtWVuOb_z2xS3nV82': -46, '001maGxiEHcLubDMfZWxB': -45 },
  dishes: [
    {
      recipe: expect.objectContaining({ title: 'Focaccia al pomodoro' }),
      colorIndex: 0,
      leadMinutes: 0,
      stepRecords: {
        [KNEAD_STEP_ID]: { startedAt: 29988780, finishedAt: 29988780 },
        [BAKE_STEP_ID]: { startedAt: 29988781, finishedAt: null, timerId: BAKE_TIMER_ID },
      },
    },
    { recipe: expect.objectContaining({ title: 'Linsensuppe' }), colorIndex: 1, leadMinutes: 15, stepRecords: {} },
  ],
};

const EMPTY_FORM = {
  title: '',
  description: '',
  prepMinutes: '',
  cookMinutes: '',
  waitingMinutes: '',
  servings: '',
  yieldText: '',
  source: '',
  notes: '',
  tagIds: [],
  coverPhotos: [],
  ingredientSections: [],
  stepSections: [],
};

export const EXPECTED_DRAFT = {
  recipeId: BREAD_ID,
  lastPaste: {
    lines: [
      {
        text: 'Print',
        textWithMarker: '2. Print',
        marker: 'number',
        markerValue: 2,
        indentWidth: 1,
        isEmphasised: true,
        role: 'leftOut',
      },
    ],
    previousForm: EMPTY_FORM,
    filledForm: { ...EMPTY_FORM, title: 'Focaccia' },
  },
  form: {
    title: 'Focaccia al pomodoro',
    description: 'Soft, oily and "easy".\nBest while warm. 🫒',
    prepMinutes: '20',
    cookMinutes: '25',
    waitingMinutes: '120',
    servings: '4',
    yieldText: '1 tin',
    source: 'https://example.co.uk/focaccia',
    notes: 'Freezes well.',
    tagIds: ['001rQI6eVrFAU1aqfY2Ol', '001i279SkieSPoJBy601h'],
    coverPhotos: [
      {
        width: 48,
        height: 36,
        byteCount: 283,
        crc32: 2147016900,
        sha256: '5dbb580fe2807de8e9a9b5e475a896e2db395d0d1a79db57f295bf82d7c60a85',
        id: '001onQ522f1zQFi97K_qS',
        fileName: '001onQ522f1zQFi97K_qS.jpg',
        createdAt: TIMESTAMP,
      },
    ],
    ingredientSections: [
      {
        id: '001uuVp5-7h7p-HNe4oTk',
        title: 'Dough',
        rows: [{ id: '001nfOI1NITo6ngYt6o0W', quantity: '3 1/', unit: 'cups', name: 'flour', note: 'sifted' }],
        pendingLine: '1 tsp sal',
      },
    ],
    stepSections: [
      {
        id: '001BWKh4sJmwGkXE8p19A',
        title: 'Finish',
        rows: [
          {
            id: '001clGvaHZo1ENFjGXdc3',
            text: 'Bake.',
            timer: { minutes: '20', seconds: '30' },
            photos: [
              {
                width: 24,
                height: 18,
                byteCount: 275,
                crc32: 377680152,
                sha256: '430ab8c59cecf3e4c85ff22375a36274f1147cea206549640e65cc11a3a51b10',
                id: '001OGPQjZ1t1bV29pwd1X',
                fileName: '001OGPQjZ1t1bV29pwd1X.jpg',
                createdAt: TIMESTAMP,
              },
            ],
          },
        ],
      },
    ],
    newTags: [{ id: '001i279SkieSPoJBy601h', name: 'Picnic', builtIn: false }],
  },
  baseTagIds: ['001rQI6eVrFAU1aqfY2Ol', '0015ITprxpy75BOmw2_wy'],
  pendingPhotoTarget: { stepId: '001clGvaHZo1ENFjGXdc3' },
};

export const EXPECTED_RECOVERY_REPORTS = [
  { cause: 'lostPhotos', incompleteRecipeTitles: ['Focaccia al pomodoro'] },
  {
    cause: 'damaged',
    keptRecipeCount: 2,
    lostRecipeCount: 1,
    incompleteRecipeTitles: ['Linsensuppe'],
    hasOtherLoss: true,
  },
];

const DIRECTORY_URI = 'content://com.android.externalstorage.documents/tree/primary%3ASync';

export const EXPECTED_SETTINGS = {
  hasSeededTags: true,
  hiddenTagNames: ['meat'],
  lastCardStyle: { cardColor: '#EFC04A', cardPattern: 'waves' },
  sortOrder: 'lastCooked',
  recipeLayout: 'list',
  appearance: 'dark',
  language: 'fr',
  unitSystem: 'metric',
  shoppingOrder: 'aisle',
  lastBackup: { createdAt: TIMESTAMP, outcome: 'prepared' },
  backupDirectory: {
    uri: DIRECTORY_URI,
    name: 'Sync',
    files: [
      { uri: `${DIRECTORY_URI}/document/1`, date: '2027-01-06', recipeCount: 2, photoCount: 2, hasAllPhotos: true },
    ],
    unverifiedFile: { name: 'Hobnote backup 2027-01-07 (a1).zip', uri: `${DIRECTORY_URI}/document/2` },
    hiddenTagNames: ['meat'],
  },
  backupPostponedAt: TIMESTAMP,
};
