import type { BackupDirectory } from '@domain/backup/automatic/backup-directory';
import type { Appearance } from '@domain/device/appearance';
import { LANGUAGES } from '@domain/languages/language';
import type { UnitSystem } from '@domain/measures/amount-view';
import type { CardStyle } from '@domain/recipes/card-style';
import type { SortOrder } from '@domain/recipes/sort-order';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export const RECIPE_LAYOUTS = ['grid', 'list'] as const;

export const SHOPPING_ORDERS = ['newest', 'aisle'] as const;

export interface LastBackup {
  readonly createdAt: string;
  /** `prepared` after the share sheet, which does not report whether it was cancelled. */
  readonly outcome: 'saved' | 'prepared';
}

export interface Settings {
  readonly hasSeededTags: boolean;
  /** Names of built-in tags. */
  readonly hiddenTagNames: readonly string[];
  /** Null until the cook chooses a style. */
  readonly lastCardStyle: CardStyle | null;
  readonly sortOrder: SortOrder;
  readonly recipeLayout: (typeof RECIPE_LAYOUTS)[number];
  readonly appearance: Appearance;
  readonly language: (typeof LANGUAGE_CHOICES)[number];
  readonly unitSystem: UnitSystem;
  readonly shoppingOrder: (typeof SHOPPING_ORDERS)[number];
  readonly lastBackup: LastBackup | null;
  /** Null while automatic backups are off. */
  readonly backupDirectory: BackupDirectory | null;
  /** When the reminder to back up was last postponed. */
  readonly backupPostponedAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  hasSeededTags: false,
  hiddenTagNames: [],
  lastCardStyle: null,
  sortOrder: 'newest',
  recipeLayout: 'grid',
  appearance: 'system',
  language: 'system',
  unitSystem: 'asWritten',
  shoppingOrder: 'newest',
  lastBackup: null,
  backupDirectory: null,
  backupPostponedAt: null,
};

export interface SettingsRepository {
  readonly loadSettings: () => Promise<Settings>;
  readonly saveSettings: (settings: Settings) => Promise<void>;
}
