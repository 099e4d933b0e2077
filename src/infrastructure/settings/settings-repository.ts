import * as v from '@badrap/valita';

import { APPEARANCES } from '@domain/device/appearance';
import { SettingsStorageError } from '@domain/errors/errors';
import { UNIT_SYSTEMS } from '@domain/measures/amount-view';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { SORT_ORDERS } from '@domain/recipes/sort-order';
import {
  DEFAULT_SETTINGS,
  LANGUAGE_CHOICES,
  RECIPE_LAYOUTS,
  type Settings,
  type SettingsRepository,
  SHOPPING_ORDERS,
} from '@domain/settings/settings';
import { addFallback, createEnumSchema, HEX_COLOR_SCHEMA, TIMESTAMP_SCHEMA } from '@infrastructure/validation/schemas';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}

const STORAGE_KEY = 'settings';

const BACKUP_DIRECTORY_SCHEMA = v.object({
  uri: v.string(),
  name: v.string().nullable(),
  files: v.array(
    v.object({
      uri: v.string(),
      date: v.string(),
      recipeCount: v.number(),
      photoCount: v.number(),
      manifestByteCount: v.number().optional(),
      hasAllPhotos: v.boolean(),
    }),
  ),
  unverifiedFile: v.object({ name: v.string(), uri: v.string().nullable() }).nullable(),
  hiddenTagNames: v.array(v.string()),
});

/** A missing or invalid setting takes its default, so that settings never prevent a launch. */
const SETTINGS_SCHEMA = v.object({
  hasSeededTags: addFallback(v.boolean(), DEFAULT_SETTINGS.hasSeededTags),
  hiddenTagNames: addFallback(v.array(v.string()), DEFAULT_SETTINGS.hiddenTagNames),
  lastCardStyle: addFallback(
    v.object({ cardColor: HEX_COLOR_SCHEMA, cardPattern: createEnumSchema(CARD_PATTERNS) }),
    DEFAULT_SETTINGS.lastCardStyle,
  ),
  sortOrder: addFallback(createEnumSchema(SORT_ORDERS), DEFAULT_SETTINGS.sortOrder),
  recipeLayout: addFallback(createEnumSchema(RECIPE_LAYOUTS), DEFAULT_SETTINGS.recipeLayout),
  appearance: addFallback(createEnumSchema(APPEARANCES), DEFAULT_SETTINGS.appearance),
  language: addFallback(createEnumSchema(LANGUAGE_CHOICES), DEFAULT_SETTINGS.language),
  unitSystem: addFallback(createEnumSchema(UNIT_SYSTEMS), DEFAULT_SETTINGS.unitSystem),
  shoppingOrder: addFallback(createEnumSchema(SHOPPING_ORDERS), DEFAULT_SETTINGS.shoppingOrder),
  lastBackup: addFallback(
    v.object({ createdAt: TIMESTAMP_SCHEMA, outcome: createEnumSchema(['saved', 'prepared']) }).nullable(),
    DEFAULT_SETTINGS.lastBackup,
  ),
  backupDirectory: addFallback(BACKUP_DIRECTORY_SCHEMA.nullable(), DEFAULT_SETTINGS.backupDirectory),
  backupPostponedAt: addFallback(TIMESTAMP_SCHEMA.nullable(), DEFAULT_SETTINGS.backupPostponedAt),
});

function parseSettings(text: string | null): Settings {
  try {
    return SETTINGS_SCHEMA.parse(JSON.parse(text ?? '{}'), { mode: 'strip' });
  } catch {
    return DEFAULT_SETTINGS;
  }
}

function throwStorageError(cause: unknown): never {
  throw new SettingsStorageError(`Cannot access the storage key "${STORAGE_KEY}"`, { cause });
}

export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  return {
    loadSettings: () => storage.getItem(STORAGE_KEY).then(parseSettings, throwStorageError),
    saveSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(throwStorageError),
  };
}
