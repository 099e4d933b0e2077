import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@domain/photos/photo';
import { Button } from '@presentation/components/controls/button';
import { PhotoThumbnails } from '@presentation/components/photos/photo-thumbnails';
import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { usePhotoMenus } from './use-photo-menus';

export function CoverPhotosEditor({ photos }: { readonly photos: readonly Photo[] }): ReactNode {
  const strings = useStrings();
  const { openSourceMenu, openPhotoMenu } = usePhotoMenus({ stepId: null }, strings.photos.cover);
  const addButton = (
    <Button
      variant="dashed"
      icon="camera-outline"
      label={photos.length === 0 ? strings.editor.addCoverPhotos : strings.common.add}
      aria-label={strings.editor.addCoverPhotos}
      onPress={openSourceMenu}
      style={styles.addButton}
    />
  );
  if (photos.length === 0) return addButton;

  return (
    <View style={styles.row}>
      <View style={styles.thumbnails}>
        <PhotoThumbnails photos={photos} ownerName={strings.photos.cover} onPress={openPhotoMenu} />
      </View>
      {addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  thumbnails: { flexShrink: 1 },
  addButton: { minHeight: SIZES.thumbnail },
});
