import { Image } from 'expo-image';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@presentation/hooks/use-services';
import { MOTION } from '@presentation/theme/tokens';

interface Props {
  readonly fileName: string;
  /** Shows the whole photo and keeps all of its pixels, instead of cropping it and decoding it at the view's size. */
  readonly isZoomable?: boolean;
}

/** Fills its parent, which carries the accessible name. It decodes the file again after a repair. */
export function PhotoImage({ fileName, isZoomable = false }: Props): ReactNode {
  const { photoStorage } = useServices();
  const isRepaired = useSyncExternalStore(photoStorage.subscribeToRepairs, () =>
    photoStorage.isPhotoRepaired(fileName),
  );
  return (
    <Image
      key={String(isRepaired)}
      testID="photo-image"
      source={{ uri: photoStorage.getPhotoUri(fileName) }}
      recyclingKey={fileName}
      cachePolicy={isRepaired ? 'none' : 'memory'}
      contentFit={isZoomable ? 'contain' : 'cover'}
      allowDownscaling={!isZoomable}
      enforceEarlyResizing={!isZoomable}
      transition={MOTION.imageFadeMs}
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, styles.image]}
    />
  );
}

const styles = StyleSheet.create({ image: { pointerEvents: 'none' } });
