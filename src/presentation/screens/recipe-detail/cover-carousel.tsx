import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Recipe } from '@domain/recipes/recipe';
import { GuardedPressable } from '@presentation/components/controls/guarded-pressable';
import { PhotoCounter } from '@presentation/components/photos/photo-counter';
import { PhotoImage } from '@presentation/components/photos/photo-image';
import { CardPatternView } from '@presentation/components/recipes/card-pattern-view';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly recipe: Recipe;
  readonly width: number;
  readonly height: number;
  /** The height that other content covers. */
  readonly bottomInset?: number;
}

export function CoverCarousel({ recipe, width, height, bottomInset = 0 }: Props): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const photos = recipe.coverPhotos;

  return (
    <View style={{ width, height }}>
      <CardPatternView cardColor={recipe.cardColor} cardPattern={photos.length === 0 ? recipe.cardPattern : 'none'} />
      {photos.length > 0 && (
        <Carousel
          data={[...photos]}
          loop={false}
          scrollEnabled={photos.length > 1}
          renderWindowSize={3}
          itemSize={width}
          style={{ width, height }}
          // A vertical drag scrolls the page.
          onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-SPACING.md, SPACING.md])}
          onSnapToItem={setCurrentIndex}
          renderItem={({ item: photo, index }) => (
            <GuardedPressable
              role="button"
              aria-label={strings.photos.formatLabel(strings.photos.cover, index, photos.length)}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              style={styles.photo}
            >
              <PhotoImage fileName={photo.fileName} />
            </GuardedPressable>
          )}
        />
      )}
      <View style={[styles.counter, { bottom: bottomInset + SPACING.sm }]}>
        <PhotoCounter index={currentIndex} count={photos.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  counter: { position: 'absolute', right: SPACING.lg, pointerEvents: 'none' },
});
