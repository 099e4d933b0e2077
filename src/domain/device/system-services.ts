import type { Appearance } from '@domain/settings/settings';

export interface AppLifecycle {
  readonly isInForeground: () => boolean;
  /** Calls `listener` when the app enters or leaves the foreground, and returns a function that unsubscribes. */
  readonly subscribe: (listener: (isInForeground: boolean) => void) => () => void;
}

export interface SystemServices {
  readonly appVersion: string;
  /** Opens this app's page in the system settings. */
  readonly openSettings: () => Promise<void>;
  readonly readClipboardText: () => Promise<string>;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  readonly keepScreenOn: () => () => void;
  readonly playSelectionHaptic: () => void;
  /** Applies the theme to native views: the keyboard, system dialogs and the window behind transitions. */
  readonly applyAppearance: (appearance: Appearance, backgroundColor: string) => void;
  readonly hideSplashScreen: () => void;
}
