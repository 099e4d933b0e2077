import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomablePhotoStrip } from '@presentation/components/photos/zoomable-photo-strip';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

export function PhotoViewerScreen({ route, navigation }: StackScreenProps<'PhotoViewer'>): ReactNode {
  const strings = useStrings();
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();

  return (
    <>
      <StatusBar style="light" />
      <ZoomablePhotoStrip
        photos={photos}
        index={index}
        viewport={{ width, height }}
        closeLabel={strings.common.close}
        controlsStyle={insets}
        onIndexChange={setIndex}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
