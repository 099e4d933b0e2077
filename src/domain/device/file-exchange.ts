import type { ProgressReporter } from '@domain/transfer/transfer-task';

import type { StoredFile } from './file-storage';

export interface Sharing {
  /** Opens the share sheet. Resolves alike for success and cancellation, and the receiver may read `file` later. */
  readonly shareZipFile: (file: StoredFile) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
  /**
   * Copies `file` to a directory that the user picks, replacing no file there. Returns false if the picker is
   * cancelled. If `reportProgress` rejects, the partial copy is deleted.
   */
  readonly saveZipFileToDirectory: (file: StoredFile, reportProgress: ProgressReporter) => Promise<boolean>;
  /** Opens the print dialog, which can also save a PDF. Cancellation is not an error. */
  readonly printHtml: (html: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Returns the URI of the file that the user picks, or null on cancellation. */
  readonly pickFile: () => Promise<string | null>;
}

/** A file or text that another app hands to this one. */
export type IncomingItem =
  { readonly kind: 'file'; readonly uri: string } | { readonly kind: 'text'; readonly text: string };

export interface IncomingItems {
  /** Returns the item that started the app. Android delivers it again when the app is reopened from Recents. */
  readonly getLaunchItem: () => Promise<IncomingItem | null>;
  /** Calls `listener` for each item that arrives while the app runs, and returns a function that unsubscribes. */
  readonly subscribe: (listener: (item: IncomingItem) => void) => () => void;
}
