import debounce from 'lodash/debounce';
import once from 'lodash/once';

import type { RecipeService } from '@application/recipes/recipe-service';
import type { AppLifecycle } from '@domain/device/system-services';
import { appendTargetPhoto, getTargetPhotos } from '@domain/drafts/form-photos';
import { convertFormToRecipe, hasFormChanged } from '@domain/drafts/form-to-recipe';
import { type DraftRepository, listFormPhotos, type PhotoTarget, type RecipeForm } from '@domain/drafts/recipe-draft';
import { convertRecipeToForm, createEmptyForm } from '@domain/drafts/recipe-to-form';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames, type Photo } from '@domain/photos/photo';
import type { PhotoPicker } from '@domain/photos/photo-ports';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { addPickedImages, type PickedImageDependencies } from './add-picked-images';
import type { DraftStore } from './draft-store';

const DRAFT_DELAY_MS = 300;
const DRAFT_MAX_DELAY_MS = 2000;

export type PhotoSource = 'camera' | 'library';

/** One open editor. It keeps its form in a draft, and owns the photo files that the form refers to. */
export interface EditorSession {
  readonly recipeId: string;
  readonly isNewRecipe: boolean;
  /** The form of the stored recipe, or the empty form. The current form differs from it at once if a draft existed. */
  readonly storedForm: RecipeForm;
  readonly getForm: () => RecipeForm;
  readonly updateForm: (update: (form: RecipeForm) => RecipeForm) => void;
  /**
   * Reports the form and each change to `listener`, and protects the photo files. The returned function ends that,
   * and deletes the files that neither a recipe nor a draft refers to.
   */
  readonly attachEditor: (listener: (form: RecipeForm) => void) => () => void;
  readonly pickPhotos: (source: PhotoSource, target: PhotoTarget) => Promise<void>;
  /** The form must be valid. After a failure, the form and its draft remain. */
  readonly saveRecipe: () => Promise<void>;
  readonly discardChanges: () => Promise<void>;
}

interface Dependencies extends PickedImageDependencies {
  readonly recipeService: RecipeService;
  readonly draftStore: DraftStore;
  readonly draftRepository: DraftRepository;
  readonly photoPicker: PhotoPicker;
  readonly appLifecycle: AppLifecycle;
  readonly generateId: IdGenerator;
}

/** Opens the recipe that has `recipeId`, or a new one with that id, and resumes its draft if there is one. */
export async function openEditorSession(dependencies: Dependencies, recipeId: string): Promise<EditorSession> {
  const {
    recipeService,
    draftStore,
    draftRepository,
    photoStorage,
    photoPicker,
    appLifecycle,
    generateId,
    reportError,
  } = dependencies;
  const recipe = await recipeService.findRecipe(recipeId);
  const storedForm = recipe === null ? createEmptyForm(generateId) : convertRecipeToForm(recipe, generateId);
  let form = (await draftStore.getState().claimDraft(recipeId))?.form ?? storedForm;
  let formListener: ((form: RecipeForm) => void) | null = null;
  let pendingPhotoTarget: PhotoTarget | null = null;
  let isEnding = false;
  /** Every photo that the form has held. A removed one can come back through Undo. */
  const sessionPhotos = [...listFormPhotos(storedForm), ...listFormPhotos(form)];

  async function storeDraft(): Promise<void> {
    if (isEnding) return;
    if (pendingPhotoTarget === null && !hasFormChanged(form, storedForm)) await draftRepository.deleteDraft(recipeId);
    else await draftRepository.saveDraft({ recipeId, form, pendingPhotoTarget });
  }

  // A full disk fails every draft write, and a report after each keystroke would make typing impossible.
  const reportDraftError = once(reportError);
  const scheduleDraft = debounce(() => void storeDraft().catch(reportDraftError), DRAFT_DELAY_MS, {
    maxWait: DRAFT_MAX_DELAY_MS,
  });

  function updateForm(update: (form: RecipeForm) => RecipeForm): void {
    form = update(form);
    formListener?.(form);
    scheduleDraft();
  }

  function appendPhoto(target: PhotoTarget, photo: Photo): void {
    sessionPhotos.push(photo);
    updateForm(() => appendTargetPhoto(form, target, photo));
  }

  function deleteUnusedPhotos(): Promise<void> {
    return photoStorage.deleteUnreferencedFiles(listFileNames(sessionPhotos));
  }

  /** The draft names `target` while the picker is open, because Android may end the process behind the camera. */
  async function pickImageUris(source: PhotoSource, target: PhotoTarget): Promise<string[]> {
    const maxCount = RECIPE_LIMITS.photoCount - getTargetPhotos(form, target).length;
    pendingPhotoTarget = target;
    try {
      await storeDraft();
      return await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(maxCount));
    } finally {
      pendingPhotoTarget = null;
      await storeDraft().catch(reportDraftError);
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
    isNewRecipe: recipe === null,
    storedForm,
    getForm: () => form,
    updateForm,

    attachEditor(listener) {
      formListener = listener;
      listener(form);
      const releasePhotos = photoStorage.retainPhotos(sessionPhotos);
      const unsubscribe = appLifecycle.subscribe(() => scheduleDraft.flush());
      return () => {
        formListener = null;
        unsubscribe();
        releasePhotos();
        scheduleDraft.cancel();
        storeDraft().then(deleteUnusedPhotos, reportDraftError);
      };
    },

    async pickPhotos(source, target) {
      await addPickedImages(dependencies, await pickImageUris(source, target), (photo) => appendPhoto(target, photo));
      await storeDraft().catch(reportDraftError);
      // The editor can close while the images are converted.
      if (formListener === null) await deleteUnusedPhotos();
    },

    saveRecipe: () => endSession(() => recipeService.saveRecipe(convertFormToRecipe(form, recipeId))),

    discardChanges: () => endSession(() => draftRepository.deleteDraft(recipeId)),
  };
}
