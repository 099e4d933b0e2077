import without from 'lodash/without';

import type { PhotoSource } from '@application/editor/editor-session';
import { getTargetPhotos, updateTargetPhotos } from '@application/editor/form/form-photos';
import { insertItem, moveItem } from '@application/editor/form/form-sections';
import type { PhotoTarget } from '@domain/drafts/recipe-draft';
import { PermissionDeniedError } from '@domain/errors/errors';
import type { Photo } from '@domain/photos/photo';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useEditor } from '../form/editor-context';

interface PhotoMenus {
  /** Offers the camera and the library. */
  readonly openSourceMenu: () => void;
  /** Offers to pin, move or remove the photo at `index`. */
  readonly openPhotoMenu: (index: number) => void;
}

export function usePhotoMenus(target: PhotoTarget, ownerName: string): PhotoMenus {
  const strings = useStrings();
  const { system, reportError } = useServices();
  const { viewStore, getForm, updateForm, pickPhotos } = useEditor();
  const { openSheet, showToast, showRemovalToast } = useOverlays();

  function showPickError(error: unknown): void {
    if (!(error instanceof PermissionDeniedError)) return reportError(error);
    const { title, help } = strings.editor.permissions[error.permission];
    openSheet(
      <ConfirmSheet
        title={title}
        message={help}
        confirmVariant="primary"
        confirmLabel={strings.common.openSettings}
        onConfirm={() => void system.openSettings().catch(reportError)}
      />,
    );
  }

  function addPhotos(source: PhotoSource): Promise<void> {
    return pickPhotos(source, target).catch(showPickError);
  }

  function openSourceMenu(): void {
    if (getTargetPhotos(getForm(), target).length >= RECIPE_LIMITS.photoCount) {
      showToast(strings.editor.formatPhotoLimit(RECIPE_LIMITS.photoCount));
      return;
    }
    openSheet(
      <MenuSheet title={strings.editor.addPhotos}>
        <MenuItem icon="camera-outline" label={strings.editor.takePhoto} onPress={() => addPhotos('camera')} />
        <MenuItem icon="images-outline" label={strings.editor.chooseFromLibrary} onPress={() => addPhotos('library')} />
      </MenuSheet>,
    );
  }

  function updatePhotos(update: (photos: readonly Photo[]) => readonly Photo[]): void {
    updateForm((form) => updateTargetPhotos(form, target, update));
  }

  function removePhoto(photo: Photo, index: number): void {
    updatePhotos((photos) => without(photos, photo));
    showRemovalToast(strings.editor.photoRemoved, () => updatePhotos((photos) => insertItem(photos, index, photo)));
  }

  function openPhotoMenu(index: number): void {
    const photos = getTargetPhotos(getForm(), target);
    const photo = photos[index];
    if (photo === undefined) return;
    const movePhoto = (offset: number): void =>
      updatePhotos((currentPhotos) => moveItem(currentPhotos, photo.id, offset));

    openSheet(
      <MenuSheet title={strings.photos.formatLabel(ownerName, index, photos.length)}>
        <MenuItem
          icon="eye-outline"
          label={strings.editor.pinPhoto}
          onPress={() => viewStore.setState({ pinnedPhotoId: photo.id })}
        />
        {index > 1 && (
          <MenuItem icon="play-skip-back-outline" label={strings.editor.moveFirst} onPress={() => movePhoto(-index)} />
        )}
        {index > 0 && <MenuItem icon="arrow-back" label={strings.editor.moveEarlier} onPress={() => movePhoto(-1)} />}
        {index < photos.length - 1 && (
          <MenuItem icon="arrow-forward" label={strings.editor.moveLater} onPress={() => movePhoto(1)} />
        )}
        <MenuItem
          icon="trash-outline"
          label={strings.editor.removePhoto}
          isDestructive
          onPress={() => removePhoto(photo, index)}
        />
      </MenuSheet>,
    );
  }

  return { openSourceMenu, openPhotoMenu };
}
