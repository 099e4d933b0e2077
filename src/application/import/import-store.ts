import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImportChoice } from '@domain/backup/import-preview';
import type { DocumentPicker } from '@domain/device/file-exchange';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';

import {
  createImportSession,
  type ImportDependencies,
  type ImportFile,
  type ImportPhase,
  type ImportSession,
} from './import-session';

export type { ImportPhase };

/** No action rejects: a failure becomes the phase `failed`. */
interface ImportState {
  readonly phase: ImportPhase;
  /** Changes with each file, so that a screen can reset the state that it holds for the previous one. */
  readonly sessionId: number;
  /** Opens the file that the user picks. */
  readonly pickFile: () => Promise<void>;
  /**
   * Reads the file at `uri` as far as its preview. An intact ZIP of one shared recipe is imported without a preview.
   * It replaces a result or a failure. During an import, it queues the file until `closeImport` and resolves at once.
   */
  readonly openFile: (uri: string) => Promise<void>;
  /** Acts as `openFile` for a file that holds `text`. */
  readonly openText: (text: string) => Promise<void>;
  /** Previews the recipe of `lines`, which are those of `ImportPreview.roleGuess`. Does nothing without one. */
  readonly applyRoles: (lines: readonly DocumentLine[]) => Promise<void>;
  /** Does nothing outside the phase `preview`. Returns to that phase if it finds more damaged photos in a Hobnote ZIP. */
  readonly confirmImport: (choice: ImportChoice) => Promise<void>;
  /**
   * Returns to idle at once, cancels running work, deletes the temporary files and opens the next queued file.
   * If the commit had already started, the phase becomes `done` and stays so until the next call.
   */
  readonly closeImport: () => Promise<void>;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(dependencies: ImportDependencies & { documentPicker: DocumentPicker }): ImportStore {
  const queuedFiles: ImportFile[] = [];
  let session: ImportSession | null = null;

  return createStore<ImportState>((set, get) => {
    async function openNextFile(): Promise<void> {
      const file = session === null ? queuedFiles.shift() : undefined;
      if (file === undefined) return;
      const sessionId = get().sessionId + 1;
      session = createImportSession(dependencies, file, (phase) => set({ phase, sessionId }));
      await session.readFile();
    }

    function queueFile(file: ImportFile): Promise<void> {
      const { status } = get().phase;
      if (status === 'done' || status === 'failed') {
        // A session releases its files before it reports either phase.
        session = null;
        queuedFiles.unshift(file);
      } else {
        queuedFiles.push(file);
      }
      return openNextFile();
    }

    async function closeSession(closedSession: ImportSession | null): Promise<void> {
      await closedSession?.close();
      if (get().phase.status === 'done') return;
      if (session === closedSession) session = null;
      await openNextFile();
    }

    return {
      phase: { status: 'idle' },
      sessionId: 0,

      async pickFile() {
        const file = await dependencies.documentPicker.pickFile().catch(dependencies.reportError);
        if (file) await queueFile(file);
      },

      openFile: (uri) => queueFile({ uri }),

      openText: (text) => queueFile({ text }),

      async applyRoles(lines) {
        const { phase } = get();
        if (phase.status === 'preview' && phase.preview.roleGuess !== undefined) await session?.applyRoles(lines);
      },

      async confirmImport(choice) {
        if (get().phase.status === 'preview') await session?.confirmImport(choice);
      },

      closeImport() {
        set({ phase: { status: 'idle' } });
        return closeSession(session);
      },
    };
  });
}
