import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Photo } from '@domain/photos/photo';
import { useStrings } from '@presentation/i18n/use-strings';
import { FIXED_COLORS } from '@presentation/theme/colors';
import { ColorSchemeContext } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { PhotoCounter } from './photo-counter';
import { PhotoImage } from './photo-image';
import { useViewerGestures } from './use-viewer-gestures';
import { IDENTITY_TRANSFORM, type Size, type ZoomTransform } from './viewer-geometry';
import type { IconName } from '../base/icon';
import { IconButton } from '../controls/icon-button';

interface PageProps {
  readonly fileName: string;
  readonly label: string;
  readonly index: number;
  readonly isCurrent: boolean;
  readonly zoom: SharedValue<ZoomTransform>;
}

function PhotoPage({ fileName, label, index, isCurrent, zoom }: PageProps): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : IDENTITY_TRANSFORM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View aria-hidden={!isCurrent} collapsable={false} style={[styles.page, { left: `${index * 100}%` }]}>
      <Animated.View accessible role="img" aria-label={label} style={[styles.fill, zoomStyle]}>
        <PhotoImage fileName={fileName} isZoomable />
      </Animated.View>
    </View>
  );
}

interface Props {
  readonly photos: readonly Photo[];
  /** It may change only through `onIndexChange`. */
  readonly index: number;
  /** The size of the parent, which the strip fills. */
  readonly viewport: Size;
  readonly closeLabel: string;
  readonly closeIcon?: IconName;
  /** Positions the buttons over the photo. */
  readonly controlsStyle: ViewStyle;
  readonly onIndexChange: (index: number) => void;
  readonly onClose: () => void;
}

/** Shows one photo at a time. A pinch or a double tap zooms it, a swipe sideways pages, and a swipe down closes. */
export function ZoomablePhotoStrip(props: Props): ReactNode {
  const { photos, index, viewport, closeLabel, closeIcon = 'close', controlsStyle, onIndexChange, onClose } = props;
  const { width } = viewport;
  const strings = useStrings();
  const { gesture, zoom, pagePosition, closeOffset, showPhoto } = useViewerGestures({
    layout: { viewport, photo: photos[index] ?? viewport },
    index,
    photoCount: photos.length,
    onIndexChange,
    onClose,
  });
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * width }, { translateY: closeOffset.get() }],
  }));

  return (
    <ColorSchemeContext value="dark">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.fill, stripStyle]}>
            {photos.map(
              ({ id, fileName }, photoIndex) =>
                Math.abs(photoIndex - index) <= 1 && (
                  <PhotoPage
                    key={id}
                    fileName={fileName}
                    label={strings.photos.formatViewerLabel(photoIndex, photos.length)}
                    index={photoIndex}
                    isCurrent={photoIndex === index}
                    zoom={zoom}
                  />
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, controlsStyle]}>
        <IconButton icon={closeIcon} label={closeLabel} onPress={onClose} style={styles.closeButton} />
        {photos.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label={strings.photos.previous}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <PhotoCounter index={index} count={photos.length} />
            <IconButton
              icon="chevron-forward"
              label={strings.photos.next}
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: FIXED_COLORS.viewerBackground, overflow: 'hidden' },
  fill: { flex: 1 },
  page: { position: 'absolute', width: '100%', height: '100%' },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  closeButton: { alignSelf: 'flex-start' },
  pager: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
