import { formatCount } from '../format-count';

export const exportStrings = {
  working: 'Making the ZIP…',
  preparedHelp: 'Check that it arrived where you sent it, or save one to a folder.',
  outcomes: { saved: 'Backup saved', prepared: 'Backup prepared' },
  missingPhotos: 'Some photos were left out',
  formatMissingPhotos: (recipeTitles: readonly string[]): string =>
    `Their files on this phone are missing or damaged. Everything else is in the ZIP. They belonged to:\n\n${recipeTitles.join('\n')}`,
} as const;

export const importStrings = {
  title: 'Import',
  previewTitle: 'Import preview',
  reading: 'Reading the file…',
  importing: 'Importing…',
  chooseAnother: 'Choose another file',
  backup: 'Hobnote backup',
  alreadyInNotebook: 'Already in your notebook',
  merge: 'Merge',
  replace: 'Replace',
  backupHelp:
    'Merge adds the ticked recipes to your notebook. Replace wipes it first, then loads the whole backup with its shopping list.',
  selectHelp: 'Untick any that you don’t want.',
  replaceTitle: 'Replace your whole notebook?',
  replaceConfirm: 'Replace everything',
  identicalHelp: 'Skip what you already have, or add it again as a copy?',
  skipIdentical: 'Skip them',
  addCopies: 'Add copies',
  nothingImported: 'Nothing new to import',
  resultHelp: 'Everything you chose is in your notebook.',
  recipeAdded: 'Added to your notebook',
  failed: "Couldn't finish the import.",
  notebookUnchanged: 'Your notebook is as it was before.',
  skippedRecipes: 'Left out',
  recipesWithLostPhotos: 'Missing photos',
  skipReasons: { unreadable: "Couldn't be read", tooLarge: 'Too large', empty: 'Has nothing in it' },
  formatFound: (count: number): string => `${formatCount(count, 'recipe')} found`,
  formatBackupContents: (date: string, recipeCount: number, itemCount: number): string =>
    `Made on ${date}, with ${formatCount(recipeCount, 'recipe')} and ${formatCount(itemCount, 'shopping item')}.`,
  formatImport: (count: number): string => `Import ${formatCount(count, 'recipe')}`,
  formatImported: (count: number): string => `Imported ${formatCount(count, 'recipe')}`,
  formatRestored: (count: number): string => `Restored ${formatCount(count, 'recipe')}`,
  formatIdentical: (count: number): string => `You already have ${formatCount(count, 'recipe')} from this file`,
  formatDamagedPhotos: (count: number): string =>
    `${formatCount(count, 'photo')} in it ${count === 1 ? 'is' : 'are'} damaged or missing. The recipes are fine, and you can go on without ${count === 1 ? 'that photo' : 'those photos'}.`,
  formatSkippedCount: (count: number): string => `${formatCount(count, 'other recipe')} in it can't be imported.`,
  formatLostPhotos: (count: number): string => `${formatCount(count, 'photo')} couldn't be read`,
  formatReplaceHelp: (existingCount: number, newCount: number): string =>
    existingCount === 0
      ? `There are no recipes on this phone. This loads ${formatCount(newCount, 'recipe')} from the backup, and replaces your tags and shopping list. It can't be undone.`
      : `This deletes the ${formatCount(existingCount, 'recipe')} on this phone, with photos, tags, timers and the shopping list, and loads ${formatCount(newCount, 'recipe')} from the backup. It can't be undone.`,
  formatReplaceLoss: (count: number): string =>
    `${formatCount(count, 'damaged photo')} in the backup will be lost, along with any good copy on this phone.`,
} as const;
