import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { BackgroundFiller } from './expo-image-converter';

/** The local module in `modules/image-background`. */
interface ImageBackgroundModule {
  readonly fillWithWhiteAsync: BackgroundFiller;
}

/** The JPEG encoder of iOS fills transparent pixels with white itself. */
export const fillImageBackground: BackgroundFiller = async (image) =>
  Platform.OS === 'android'
    ? requireNativeModule<ImageBackgroundModule>('ImageBackground').fillWithWhiteAsync(image)
    : image;
