import type { StoredFile } from './file-storage';

/** The system cannot show its save dialog. */
export class SaveDialogUnavailableError extends Error {
  override readonly name = 'SaveDialogUnavailableError';
}

export interface Sharing {
  /** Opens the share sheet. Resolves alike on success, cancellation and timeout. The receiver may read `file` later. */
  readonly shareZipFile: (file: StoredFile) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
  /**
   * Copies `file` to the location that the user chooses in the system's save dialog. Returns false if the dialog is
   * cancelled. If the copy fails or `reportProgress` rejects, the partial copy is deleted.
   * Rejects with `SaveDialogUnavailableError` if the dialog cannot open.
   */
  readonly saveZipFile: (file: StoredFile, reportProgress: (progress: number) => Promise<void>) => Promise<boolean>;
  /** Opens the print dialog, which can also save a PDF. Cancellation is not an error. */
  readonly printHtml: (html: string) => Promise<void>;
}

export interface ExternalFile {
  readonly uri: string;
  /** The name that the user sees, if it is known. An Android content URI may hold only an id. */
  readonly name?: string;
}

export interface DocumentPicker {
  /** Returns the file that the user picks, or null on cancellation or while an earlier call is pending. */
  readonly pickFile: () => Promise<ExternalFile | null>;
}

/** A file or text that another app hands to this one. */
export type IncomingItem =
  { readonly kind: 'file'; readonly uri: string } | { readonly kind: 'text'; readonly text: string };

export interface IncomingItems {
  /** Returns the item that arrived while there was no subscriber, such as the one that started the app, once. */
  readonly consumeLaunchItem: () => IncomingItem | null;
  /**
   * Calls `listener` for each item that arrives while the app runs, or `onError` if it cannot be received.
   * Returns a function that unsubscribes.
   */
  readonly subscribe: (listener: (item: IncomingItem) => void, onError: (error: unknown) => void) => () => void;
}
