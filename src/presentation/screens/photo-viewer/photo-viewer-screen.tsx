import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@presentation/components/controls/icon-button';
import { PhotoCounter } from '@presentation/components/photos/photo-counter';
import { PhotoImage } from '@presentation/components/photos/photo-image';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { FIXED_COLORS } from '@presentation/theme/colors';
import { ColorSchemeContext } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { useViewerGestures } from './use-viewer-gestures';
import { IDENTITY_TRANSFORM, type ZoomTransform } from './viewer-geometry';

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

export function PhotoViewerScreen({ route, navigation }: StackScreenProps<'PhotoViewer'>): ReactNode {
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const closeViewer = (): void => navigation.goBack();
  const { gesture, zoom, pagePosition, closeOffset, showPhoto } = useViewerGestures({
    layout: { viewport, photo: photos[index] ?? viewport },
    index,
    photoCount: photos.length,
    onIndexChange: setIndex,
    onClose: closeViewer,
  });
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * width }, { translateY: closeOffset.get() }],
  }));

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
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
      <View style={[styles.controls, insets]}>
        <IconButton icon="close" label={strings.common.close} onPress={closeViewer} style={styles.closeButton} />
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
