import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { appendTargetPhoto } from '@domain/drafts/form-photos';
import { type DraftRepository, listFormPhotos, type RecipeDraft } from '@domain/drafts/recipe-draft';
import { listFileNames } from '@domain/photos/photo';
import type { PhotoPicker } from '@domain/photos/photo-ports';

import { addPickedImages, type PickedImageDependencies } from './add-picked-images';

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

interface Dependencies extends PickedImageDependencies {
  readonly draftRepository: DraftRepository;
  readonly photoPicker: PhotoPicker;
}

export function createDraftStore(dependencies: Dependencies): DraftStore {
  const { draftRepository, photoPicker, photoStorage, reportError } = dependencies;
  const mutex = new Mutex();

  async function recoverPendingPhotos({ recipeId, form, pendingPhotoTarget }: RecipeDraft): Promise<void> {
    if (pendingPhotoTarget === null) return;
    let recoveredForm = form;
    await addPickedImages(dependencies, await photoPicker.getPendingUris(), (photo) => {
      recoveredForm = appendTargetPhoto(recoveredForm, pendingPhotoTarget, photo);
    });
    await draftRepository.saveDraft({ recipeId, form: recoveredForm, pendingPhotoTarget: null });
  }

  async function findDraft(recipeId: string): Promise<RecipeDraft | null> {
    const drafts = await mutex.runExclusive(draftRepository.listDrafts);
    return drafts.find((draft) => draft.recipeId === recipeId) ?? null;
  }

  function removeListedDraft(recipeId: string): void {
    store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.recipeId !== recipeId) }));
  }

  const store = createStore<DraftState>((set) => ({
    drafts: [],

    loadDrafts: () =>
      mutex.runExclusive(async () => {
        for (const draft of await draftRepository.listDrafts()) await recoverPendingPhotos(draft).catch(reportError);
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
      if (draft !== null) await photoStorage.deleteUnreferencedFiles(listFileNames(listFormPhotos(draft.form)));
    },
  }));
  return store;
}
