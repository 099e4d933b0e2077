import * as v from 'valibot';

import { UNIT_SYSTEMS } from '@domain/amounts/amount-view';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { SORT_ORDERS } from '@domain/recipes/recipe-search';
import { APPEARANCES, DEFAULT_SETTINGS, type SettingsRepository } from '@domain/settings/settings';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}

const STORAGE_KEY = 'settings';

/** A missing or invalid setting takes its default, so that settings never prevent a launch. */
const SETTINGS_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    hasSeededTags: v.fallback(v.boolean(), DEFAULT_SETTINGS.hasSeededTags),
    hiddenTagNames: v.fallback(v.array(v.string()), DEFAULT_SETTINGS.hiddenTagNames),
    lastCardStyle: v.fallback(
      v.object({ cardColor: v.pipe(v.string(), v.hexColor()), cardPattern: v.picklist(CARD_PATTERNS) }),
      DEFAULT_SETTINGS.lastCardStyle,
    ),
    sortOrder: v.fallback(v.picklist(SORT_ORDERS), DEFAULT_SETTINGS.sortOrder),
    appearance: v.fallback(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
    unitSystem: v.fallback(v.picklist(UNIT_SYSTEMS), DEFAULT_SETTINGS.unitSystem),
    lastBackup: v.fallback(
      v.nullable(
        v.object({ createdAt: v.pipe(v.string(), v.isoTimestamp()), outcome: v.picklist(['saved', 'prepared']) }),
      ),
      DEFAULT_SETTINGS.lastBackup,
    ),
    lastLaunchItemKey: v.fallback(v.nullable(v.string()), DEFAULT_SETTINGS.lastLaunchItemKey),
  }),
);

export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  return {
    async loadSettings() {
      const result = v.safeParse(SETTINGS_SCHEMA, await storage.getItem(STORAGE_KEY));
      return result.success ? result.output : DEFAULT_SETTINGS;
    },

    saveSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
