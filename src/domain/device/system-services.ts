import type { Appearance } from './appearance';
import type { LicensedLibrary } from './licensed-library';

export interface AppLifecycle {
  readonly isInForeground: () => boolean;
  /** Calls `listener` when the app enters or leaves the foreground, and returns a function that unsubscribes. */
  readonly subscribe: (listener: (isInForeground: boolean) => void) => () => void;
}

export function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  if (appLifecycle.isInForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

export interface SystemServices {
  readonly appVersion: string;
  /** Opens this app's page in the system settings. */
  readonly openSettings: () => Promise<void>;
  /** Hands `url` to the phone's browser. The app itself makes no request. */
  readonly openBrowser: (url: string) => Promise<void>;
  readonly readClipboardText: () => Promise<string>;
  readonly readLicences: () => Promise<readonly LicensedLibrary[]>;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  readonly keepScreenOn: () => () => void;
  readonly playSelectionHaptic: () => void;
  /** Applies the theme to native views: the keyboard, dialogs, navigation bar and the window behind transitions. */
  readonly applyAppearance: (appearance: Appearance, backgroundColor: string) => void;
  readonly hideSplashScreen: () => void;
}
