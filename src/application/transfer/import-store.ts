import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentPicker } from '@domain/device/file-exchange';
import type { ImportChoice } from '@domain/transfer/import-preview';

import {
  createImportSession,
  type ImportDependencies,
  type ImportPhase,
  type ImportRequest,
  type ImportSession,
  type RedeliveryCheck,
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
   * It replaces a failed import. During any other, it queues the file until `closeImport` and resolves at once.
   */
  readonly openFile: (uri: string, redeliveryCheck?: RedeliveryCheck) => Promise<void>;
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
  const queuedRequests: ImportRequest[] = [];
  let session: ImportSession | null = null;
  let isPickerOpen = false;

  return createStore<ImportState>((set, get) => {
    async function openNextFile(): Promise<void> {
      const request = session === null ? queuedRequests.shift() : undefined;
      if (request === undefined) return;
      const sessionId = get().sessionId + 1;
      const newSession = createImportSession(dependencies, request, (phase) => set({ phase, sessionId }));
      session = newSession;
      await newSession.readFile();
      // A redelivered file shows no screen from which the user could close it.
      if (get().phase.status === 'idle') await closeSession(newSession);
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
        if (isPickerOpen) return;
        isPickerOpen = true;
        const uri = await dependencies.documentPicker.pickFile().catch(dependencies.reportError);
        isPickerOpen = false;
        if (typeof uri === 'string') await get().openFile(uri);
      },

      openFile(uri, redeliveryCheck) {
        queuedRequests.push({ uri, redeliveryCheck });
        return get().phase.status === 'failed' ? closeSession(session) : openNextFile();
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
