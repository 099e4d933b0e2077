import type { ExportResult } from '@application/backup/export-store';
import { useStrings } from '@presentation/i18n/use-strings';

import { AppText } from '../base/app-text';
import { Button } from '../controls/button';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

/** Returns a function that names the recipes whose photos an export left out, if there are any. */
export function useMissingPhotosReport(): (result: ExportResult) => void {
  const strings = useStrings();
  const { openSheet, closeSheet } = useOverlays();

  return ({ outcome, missingPhotoRecipeTitles }) => {
    if (outcome === 'cancelled' || missingPhotoRecipeTitles.length === 0) return;
    openSheet(
      <Sheet title={strings.export.missingPhotos} footer={<Button label={strings.common.done} onPress={closeSheet} />}>
        <AppText color="mutedText">{strings.export.formatMissingPhotos(missingPhotoRecipeTitles)}</AppText>
      </Sheet>,
    );
  };
}
