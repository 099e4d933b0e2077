import type { UnitSystem } from '@domain/amounts/amount-view';
import { type CardStyle, DEFAULT_CARD_STYLE } from '@domain/recipes/card-style';
import type { SortOrder } from '@domain/recipes/recipe-search';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface LastBackup {
  readonly createdAt: string;
  /** `saved` only after a copy to a directory. The share sheet does not report whether it was cancelled. */
  readonly outcome: 'saved' | 'prepared';
}

export interface Settings {
  readonly hasSeededTags: boolean;
  /** Names of built-in tags. */
  readonly hiddenTagNames: readonly string[];
  readonly lastCardStyle: CardStyle;
  readonly sortOrder: SortOrder;
  readonly appearance: Appearance;
  readonly unitSystem: UnitSystem;
  readonly lastBackup: LastBackup | null;
  /** Identifies the incoming item that last started the app, so that a repeated delivery is recognised. */
  readonly lastLaunchItemKey: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  hasSeededTags: false,
  hiddenTagNames: [],
  lastCardStyle: DEFAULT_CARD_STYLE,
  sortOrder: 'newest',
  appearance: 'system',
  unitSystem: 'asWritten',
  lastBackup: null,
  lastLaunchItemKey: null,
};

export interface SettingsRepository {
  readonly loadSettings: () => Promise<Settings>;
  readonly saveSettings: (settings: Settings) => Promise<void>;
}
