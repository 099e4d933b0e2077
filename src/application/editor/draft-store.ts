import { Mutex } from 'async-mutex';
import intersectionBy from 'lodash/intersectionBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import { type DraftRepository, listDraftPhotos, type RecipeDraft } from '@domain/drafts/recipe-draft';
import { listFileNames } from '@domain/photos/photo';
import type { PhotoPicker } from '@domain/photos/photo-ports';

import { addPickedImages, type PickedImageDependencies } from './add-picked-images';
import { appendTargetPhoto } from './form/form-photos';
import { findStoredForm, type StoredFormDependencies } from './stored-form';

interface DraftState {
  /** The unsaved drafts of earlier launches, the most recent first. */
  readonly drafts: readonly RecipeDraft[];
  /** Also recovers the photo of a pick during which Android ended the process. */
  readonly loadDrafts: () => Promise<void>;
  /** Returns the stored draft of `recipeId` for an editor, and removes it from `drafts`. */
  readonly claimDraft: (recipeId: string) => Promise<RecipeDraft | null>;
  /** Deletes a draft, and the photos that only it refers to. */
  readonly discardDraft: (recipeId: string) => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

interface Dependencies extends PickedImageDependencies, StoredFormDependencies {
  readonly draftRepository: DraftRepository;
  readonly photoPicker: PhotoPicker;
  readonly notebookEvents: NotebookEvents;
}

export function createDraftStore(dependencies: Dependencies): DraftStore {
  const { draftRepository, photoPicker, photoStorage, notebookEvents, reportError } = dependencies;
  const mutex = new Mutex();

  async function recoverPendingPhotos({ form, pendingPhotoTarget, ...draft }: RecipeDraft): Promise<void> {
    if (pendingPhotoTarget === null) return;
    let recoveredForm = form;
    await addPickedImages(dependencies, await photoPicker.getPendingUris(), (photo) => {
      recoveredForm = appendTargetPhoto(recoveredForm, pendingPhotoTarget, photo);
    });
    await draftRepository.saveDraft({ ...draft, form: recoveredForm, pendingPhotoTarget: null });
  }

  /** Gives a draft of schema 1 its `base`, before anything can change its recipe. */
  async function addMissingBase({ recipeId, base }: RecipeDraft): Promise<void> {
    if (base !== undefined) return;
    const storedForm = await findStoredForm(dependencies, recipeId);
    if (storedForm) await draftRepository.updateDraft(recipeId, (draft) => ({ ...draft, base: storedForm }));
  }

  function findDraft(recipeId: string): Promise<RecipeDraft | null> {
    return mutex.runExclusive(() => draftRepository.findDraft(recipeId));
  }

  function removeListedDraft(recipeId: string): void {
    store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.recipeId !== recipeId) }));
  }

  const store = createStore<DraftState>((set) => ({
    drafts: [],

    loadDrafts: () =>
      mutex.runExclusive(async () => {
        for (const draft of await draftRepository.listDrafts()) {
          await recoverPendingPhotos(draft).catch(reportError);
          await addMissingBase(draft).catch(reportError);
        }
        set({ drafts: await draftRepository.listDrafts() });
      }),

    async claimDraft(recipeId) {
      const draft = await findDraft(recipeId);
      removeListedDraft(recipeId);
      return draft;
    },

    async discardDraft(recipeId) {
      const draft = await findDraft(recipeId);
      await draftRepository.deleteDraft(recipeId);
      removeListedDraft(recipeId);
      if (draft !== null) await photoStorage.deleteUnreferencedFiles(listFileNames(listDraftPhotos(draft)));
    },
  }));

  notebookEvents.subscribe(['recipeDeleted'], async () => {
    const storedDrafts = await mutex.runExclusive(draftRepository.listDrafts);
    store.setState(({ drafts }) => ({ drafts: intersectionBy(drafts, storedDrafts, 'recipeId') }));
  });
  return store;
}
