import { commonStrings, errorStrings } from './catalogue/common-strings';
import { cookingStrings, scalingStrings, timerStrings } from './catalogue/cooking-strings';
import { editorStrings, validationStrings } from './catalogue/editor-strings';
import { cardStyleStrings, detailStrings, gridStrings, photoStrings } from './catalogue/recipe-strings';
import { aboutStrings, settingsStrings, tagStrings } from './catalogue/settings-strings';
import { shoppingStrings } from './catalogue/shopping-strings';
import { exportStrings, importStrings } from './catalogue/transfer-strings';

/** All text that the user sees, in British English. Text that takes values is a function. */
export const strings = {
  common: commonStrings,
  errors: errorStrings,
  grid: gridStrings,
  detail: detailStrings,
  photos: photoStrings,
  cardStyle: cardStyleStrings,
  editor: editorStrings,
  validation: validationStrings,
  scaling: scalingStrings,
  cooking: cookingStrings,
  timers: timerStrings,
  shopping: shoppingStrings,
  settings: settingsStrings,
  tags: tagStrings,
  about: aboutStrings,
  export: exportStrings,
  import: importStrings,
} as const;
