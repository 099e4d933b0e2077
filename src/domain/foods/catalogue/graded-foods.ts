/** Apart from dairy, the foods that are sold by a percentage of cocoa, acid or fat, as are their kinds. */
export const GRADED_FOOD_IDS: readonly string[] = [
  'chocolate',
  'chocolate-chips',
  'vinegar',
  'mince',
  'mixed-mince',
  'beef-mince',
  'pork-mince',
  'lamb-mince',
  'chicken-mince',
  'turkey-mince',
];
