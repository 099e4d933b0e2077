import { formatCount } from '../format-count';

export const settingsStrings = {
  backupGroup: 'Backup',
  shareBackup: 'Back up to ZIP',
  saveBackup: 'Save to a folder',
  restore: 'Restore from ZIP',
  noBackup: 'No backup yet. Your recipes are only on this phone.',
  notebookGroup: 'Notebook',
  importRecipes: 'Import from another app',
  importHelp: 'Paprika, Mela, Crouton, Recipe Keeper, Nextcloud, a saved web page or text',
  appGroup: 'App',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  notifications: 'Timer alerts',
  permissionStatuses: { undetermined: 'Not set up', granted: 'Allowed', inexact: 'May be late', denied: 'Not allowed' },
  formatBackupSaved: (date: string): string => `Last backup saved on ${date}.`,
  formatBackupPrepared: (date: string): string => `Last backup prepared on ${date}.`,
} as const;

export const tagStrings = {
  title: 'Tags',
  allTags: 'All tags',
  chooseTags: 'Choose tags',
  search: 'Search tags',
  searchOrAdd: 'Search or add a tag',
  add: 'Add tag',
  name: 'Tag name',
  rename: 'Rename tag',
  deleteTag: 'Delete tag',
  customGroup: 'Your tags',
  builtInGroup: 'Built in',
  hidden: 'Hidden',
  searchForMore: 'Search to find the other tags.',
  noMatches: 'No tag has that name.',
  formatCreate: (name: string): string => `Create “${name}”`,
  formatRename: (name: string): string => `Rename ${name}`,
  formatDelete: (name: string): string => `Delete ${name}`,
  formatHide: (name: string): string => `Hide ${name}`,
  formatShow: (name: string): string => `Show ${name}`,
  formatDeleteHelp: (count: number | null): string =>
    count === 0
      ? 'No recipe has this tag.'
      : `It will be taken off ${count === null ? 'your recipes' : formatCount(count, 'recipe')}. No recipe is deleted.`,
} as const;

export const aboutStrings = {
  title: 'About',
  tagline: 'No account, no network, no lost recipe.',
  privacyGroup: 'What stays on your phone',
  privacy: [
    'Your recipes, photos, timers and shopping list are stored on this phone. Hobnote never goes online and collects nothing about you.',
    'Something leaves only when you share, print or back it up. Photos are saved without their location.',
    'An iPhone’s own device backup includes your notebook. Android’s does not. Removing the app removes the notebook, so make a backup in Settings now and then.',
  ],
  licences: 'Open-source licences',
  licencesTitle: 'Licences',
  libraries: 'Open-source software',
  formatVersion: (version: string): string => `Version ${version}`,
} as const;
