import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { listFormPhotos, type RecipeForm } from '@domain/drafts/recipe-draft';
import { ZoomablePhotoStrip } from '@presentation/components/photos/zoomable-photo-strip';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { useEditor } from '../form/editor-context';

/** Of the window's height. It leaves room for a few rows above the keyboard. */
const HEIGHT_FRACTION = 0.27;

/** Shows the pinned photo, if there is one, and pages through the form's other photos. */
export function PinnedPhoto({ form }: { readonly form: RecipeForm }): ReactNode {
  const strings = useStrings();
  const { viewStore } = useEditor();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const pinnedPhotoId = useStore(viewStore, (state) => state.pinnedPhotoId);
  const photos = listFormPhotos(form);
  const index = photos.findIndex(({ id }) => id === pinnedPhotoId);
  if (index === -1) return null;
  const viewport = { width: frame.width - insets.left - insets.right, height: frame.height * HEIGHT_FRACTION };

  return (
    <View style={viewport}>
      <ZoomablePhotoStrip
        // The strip's position is an index, which another list of photos invalidates.
        key={photos.map(({ id }) => id).join()}
        photos={photos}
        index={index}
        viewport={viewport}
        closeLabel={strings.editor.unpinPhoto}
        closeIcon="chevron-up"
        controlsStyle={styles.controls}
        onIndexChange={(newIndex) => viewStore.setState({ pinnedPhotoId: photos[newIndex]?.id ?? null })}
        onClose={() => viewStore.setState({ pinnedPhotoId: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { right: 0, bottom: 0, left: 0, flexDirection: 'row-reverse', padding: SPACING.sm },
});
