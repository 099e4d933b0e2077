import debounce from 'lodash/debounce';
import once from 'lodash/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@domain/device/system-services';
import {
  type DraftRepository,
  listDraftPhotos,
  listFormPhotos,
  type PhotoTarget,
  type RecipeDraft,
  type RecipeForm,
} from '@domain/drafts/recipe-draft';
import { listFileNames, type Photo } from '@domain/photos/photo';
import type { PhotoPicker } from '@domain/photos/photo-ports';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { addPickedImages, type PickedImageDependencies } from './add-picked-images';
import type { DraftStore } from './draft-store';
import { appendTargetPhoto, getTargetPhotos } from './form/form-photos';
import { listSelectedNewTags } from './form/form-tags';
import { convertFormToRecipe, hasFormChanged } from './form/form-to-recipe';
import { createEmptyForm } from './form/recipe-to-form';
import { findStoredForm, getDecimalMark, rebaseDraft, resumeDraft, type StoredFormDependencies } from './stored-form';

const DRAFT_DELAY_MS = 300;
const DRAFT_MAX_DELAY_MS = 500;

export type PhotoSource = 'camera' | 'library';

/** Access to the form, which the screen owns. */
export interface FormAccess {
  /** Returns the form as it was last rendered. */
  readonly getForm: () => RecipeForm;
  /** Calls `update` with the result of all earlier updates, rendered or not. */
  readonly updateForm: (update: (form: RecipeForm) => RecipeForm) => void;
}

/** The storage work of one open editor: its draft, its photo files and its Save. It holds no copy of the form. */
export interface EditorSession {
  readonly recipeId: string;
  readonly isNewRecipe: boolean;
  /** The form of the stored recipe, or the empty form. */
  readonly storedForm: RecipeForm;
  /** `storedForm` with the changes of the resumed draft, if there is one. */
  readonly initialForm: RecipeForm;
  /** Its state is stored in the draft. */
  readonly pasteStore: StoreApi<Pick<RecipeDraft, 'lastPaste'>>;
  /**
   * Protects the form's photo files, and stores its draft when the app leaves the foreground. The returned function ends
   * that, and deletes the files that neither a recipe nor a draft refers to.
   */
  readonly attachForm: (formAccess: FormAccess) => () => void;
  /** Stores the attached form as a draft once it has stopped changing. */
  readonly scheduleDraft: () => void;
  /**
   * Adds the picked photos to the attached form, or to its draft if the form has been detached by then. It calls
   * `onPicked` when the picker has returned, before it converts the images.
   */
  readonly pickPhotos: (source: PhotoSource, target: PhotoTarget, onPicked?: () => void) => Promise<void>;
  /** Applies the changes in `form`, which must be valid, to the current recipe. A failure keeps the draft. */
  readonly saveRecipe: (form: RecipeForm) => Promise<void>;
  readonly discardChanges: () => Promise<void>;
}

interface Dependencies extends PickedImageDependencies, StoredFormDependencies {
  readonly draftStore: DraftStore;
  readonly draftRepository: DraftRepository;
  readonly photoPicker: PhotoPicker;
  readonly appLifecycle: AppLifecycle;
}

/** Opens the recipe that has `recipeId`, or a new one with that id, and resumes its draft if there is one. */
export async function openEditorSession(dependencies: Dependencies, recipeId: string): Promise<EditorSession> {
  const { recipeService, draftStore, draftRepository, photoStorage, photoPicker, generateId, reportError } =
    dependencies;
  const stored = await findStoredForm(dependencies, recipeId);
  const storedForm = stored?.form ?? createEmptyForm(generateId);
  const resumedDraft = await draftStore.getState().claimDraft(recipeId);
  const { form: initialForm, base } = resumeDraft(resumedDraft ?? { form: storedForm }, stored);
  const pasteStore: EditorSession['pasteStore'] = createStore(() => ({ lastPaste: resumedDraft?.lastPaste }));
  let formAccess: FormAccess | null = null;
  let pendingPhotoTarget: PhotoTarget | null = null;
  let isEnding = false;
  /** Every photo that the form has held. A removed one can come back through Undo. */
  const sessionPhotos = [
    ...listFormPhotos(storedForm),
    ...(resumedDraft === null ? [] : listDraftPhotos(resumedDraft)),
  ];

  async function storeDraft(): Promise<void> {
    if (isEnding || formAccess === null) return;
    const form = formAccess.getForm();
    const { lastPaste } = pasteStore.getState();
    if (pendingPhotoTarget === null && !hasFormChanged(form, storedForm)) await draftRepository.deleteDraft(recipeId);
    else await draftRepository.saveDraft({ recipeId, form, base, pendingPhotoTarget, lastPaste });
  }

  // A full disk fails every draft write, and a report after each keystroke would make typing impossible.
  const reportDraftError = once(reportError);
  const scheduleDraft = debounce(() => void storeDraft().catch(reportDraftError), DRAFT_DELAY_MS, {
    maxWait: DRAFT_MAX_DELAY_MS,
  });
  pasteStore.subscribe(() => scheduleDraft());

  /** The draft gets `photo` at once, and not after a render, which a detached form never has. */
  function appendPhoto(target: PhotoTarget, photo: Photo): Promise<void> {
    sessionPhotos.push(photo);
    const addPhoto = (form: RecipeForm): RecipeForm => appendTargetPhoto(form, target, photo);
    formAccess?.updateForm(addPhoto);
    return draftRepository
      .updateDraft(recipeId, (draft) => ({ ...draft, form: addPhoto(draft.form), pendingPhotoTarget }))
      .catch(reportDraftError);
  }

  function deleteUnusedPhotos(): Promise<void> {
    return photoStorage.deleteUnreferencedFiles(listFileNames(sessionPhotos));
  }

  /** The draft names `target` while the picker is open, because Android may end the process behind the camera. */
  async function pickImageUris(source: PhotoSource, target: PhotoTarget): Promise<string[]> {
    if (formAccess === null) return [];
    const maxCount = RECIPE_LIMITS.photoCount - getTargetPhotos(formAccess.getForm(), target).length;
    pendingPhotoTarget = target;
    try {
      await storeDraft();
      return await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(maxCount));
    } finally {
      pendingPhotoTarget = null;
      scheduleDraft();
    }
  }

  /** Runs `commit`, which deletes the draft. No draft is stored after it, unless it fails. */
  async function endSession(commit: () => Promise<void>): Promise<void> {
    isEnding = true;
    try {
      await commit();
    } catch (error) {
      isEnding = false;
      scheduleDraft();
      throw error;
    }
  }

  return {
    recipeId,
    isNewRecipe: stored === undefined,
    storedForm,
    initialForm,
    pasteStore,
    scheduleDraft,

    attachForm(newFormAccess) {
      formAccess = newFormAccess;
      const releasePhotos = photoStorage.retainPhotos(sessionPhotos);
      const unsubscribe = dependencies.appLifecycle.subscribe(() => scheduleDraft.flush());
      return () => {
        unsubscribe();
        releasePhotos();
        scheduleDraft.cancel();
        storeDraft().then(deleteUnusedPhotos, reportDraftError);
        formAccess = null;
      };
    },

    async pickPhotos(source, target, onPicked) {
      const uris = await pickImageUris(source, target).finally(onPicked);
      await addPickedImages(dependencies, uris, (photo) => appendPhoto(target, photo));
      // The editor can close while the images are converted.
      if (formAccess === null) await deleteUnusedPhotos();
    },

    saveRecipe: (form) =>
      endSession(async () => {
        const rebasedForm = rebaseDraft({ form, base }, await findStoredForm(dependencies, recipeId));
        const recipe = convertFormToRecipe(rebasedForm, recipeId, getDecimalMark(dependencies));
        await recipeService.saveRecipe(recipe, listSelectedNewTags(form));
      }),

    discardChanges: () => endSession(() => draftRepository.deleteDraft(recipeId)),
  };
}
