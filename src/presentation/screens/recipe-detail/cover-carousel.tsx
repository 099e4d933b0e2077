import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Recipe } from '@domain/recipes/recipe';
import { PhotoCounter } from '@presentation/components/photos/photo-counter';
import { PhotoImage } from '@presentation/components/photos/photo-image';
import { CardPatternView } from '@presentation/components/recipes/card-pattern-view';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

export const PANEL_OVERLAP = SPACING.xxl;

interface Props {
  readonly recipe: Recipe;
  readonly width: number;
  readonly height: number;
}

export function CoverCarousel({ recipe, width, height }: Props): ReactNode {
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
            <Pressable
              role="button"
              aria-label={strings.photos.formatLabel(strings.photos.cover, index, photos.length)}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              style={styles.photo}
            >
              <PhotoImage fileName={photo.fileName} />
            </Pressable>
          )}
        />
      )}
      <View style={styles.counter}>
        <PhotoCounter index={currentIndex} count={photos.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  counter: { position: 'absolute', right: SPACING.lg, bottom: PANEL_OVERLAP + SPACING.md, pointerEvents: 'none' },
});
