/** The foods that a kitchen has without shopping for them, until the cook says otherwise. */
export const STAPLE_FOOD_IDS: readonly string[] = [
  'water',
  'cooking-water',
  'ice',
  'salt',
  'sea-salt',
  'kosher-salt',
  'black-pepper',
];
