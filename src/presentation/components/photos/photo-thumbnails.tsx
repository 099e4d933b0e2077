import type { ReactNode } from 'react';

import type { Photo } from '@domain/photos/photo';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { COVER_ASPECT_RATIO, RADII, SIZES } from '@presentation/theme/tokens';

import { PhotoImage } from './photo-image';
import { Touchable } from '../controls/touchable';
import { ScrollingRow } from '../layout/rows';

interface Props {
  readonly photos: readonly Photo[];
  /** Starts each accessible name, such as "Step 2". */
  readonly ownerName: string;
  readonly height?: number;
  readonly onPress: (index: number) => void;
}

export function PhotoThumbnails({ photos, ownerName, height = SIZES.thumbnail, onPress }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  if (photos.length === 0) return null;

  return (
    <ScrollingRow>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={strings.photos.formatLabel(ownerName, index, photos.length)}
          onPress={() => onPress(index)}
          style={[styles.thumbnail, { height, width: height * COVER_ASPECT_RATIO }]}
        >
          <PhotoImage fileName={photo.fileName} />
        </Touchable>
      ))}
    </ScrollingRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { borderRadius: RADII.control, backgroundColor: colors.primaryTint, overflow: 'hidden' },
}));
