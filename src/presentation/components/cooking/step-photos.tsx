import type { ReactNode } from 'react';

import type { Photo } from '@domain/photos/photo';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import { PhotoThumbnails } from '../photos/photo-thumbnails';

interface Props {
  readonly photos: readonly Photo[];
  readonly stepNumber: number;
  readonly height?: number;
}

export function StepPhotos({ photos, stepNumber, height }: Props): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  return (
    <PhotoThumbnails
      photos={photos}
      ownerName={strings.detail.formatStep(stepNumber)}
      height={height}
      onPress={(initialIndex) => navigation.navigate('PhotoViewer', { photos, initialIndex })}
    />
  );
}
