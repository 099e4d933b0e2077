import * as v from '@badrap/valita';

import { UNIT_SYSTEMS } from '@domain/amounts/amount-view';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { SORT_ORDERS } from '@domain/recipes/recipe-search';
import { APPEARANCES, DEFAULT_SETTINGS, type Settings, type SettingsRepository } from '@domain/settings/settings';
import { addFallback, createEnumSchema, HEX_COLOR_SCHEMA, TIMESTAMP_SCHEMA } from '@infrastructure/validation/schemas';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}

const STORAGE_KEY = 'settings';

/** A missing or invalid setting takes its default, so that settings never prevent a launch. */
const SETTINGS_SCHEMA = v.object({
  hasSeededTags: addFallback(v.boolean(), DEFAULT_SETTINGS.hasSeededTags),
  hiddenTagNames: addFallback(v.array(v.string()), DEFAULT_SETTINGS.hiddenTagNames),
  lastCardStyle: addFallback(
    v.object({ cardColor: HEX_COLOR_SCHEMA, cardPattern: createEnumSchema(CARD_PATTERNS) }),
    DEFAULT_SETTINGS.lastCardStyle,
  ),
  sortOrder: addFallback(createEnumSchema(SORT_ORDERS), DEFAULT_SETTINGS.sortOrder),
  appearance: addFallback(createEnumSchema(APPEARANCES), DEFAULT_SETTINGS.appearance),
  unitSystem: addFallback(createEnumSchema(UNIT_SYSTEMS), DEFAULT_SETTINGS.unitSystem),
  lastBackup: addFallback(
    v.object({ createdAt: TIMESTAMP_SCHEMA, outcome: createEnumSchema(['saved', 'prepared']) }).nullable(),
    DEFAULT_SETTINGS.lastBackup,
  ),
  lastLaunchItemKey: addFallback(v.string().nullable(), DEFAULT_SETTINGS.lastLaunchItemKey),
});

function parseSettings(text: string | null): Settings {
  try {
    return SETTINGS_SCHEMA.parse(JSON.parse(text ?? '{}'), { mode: 'strip' });
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  return {
    loadSettings: async () => parseSettings(await storage.getItem(STORAGE_KEY)),
    saveSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
