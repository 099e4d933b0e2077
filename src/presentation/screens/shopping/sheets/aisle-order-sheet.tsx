import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

export function AisleOrderSheet(): ReactNode {
  const { shopping } = useStrings();
  const { shoppingStore, reportError } = useServices();
  const aisleOrder = useStore(shoppingStore, (state) => state.profile.aisleOrder);
  const { moveAisle } = shoppingStore.getState();

  return (
    <Sheet title={shopping.reorderAisles}>
      <AppText color="mutedText">{shopping.reorderAislesHelp}</AppText>
      <RowGroup>
        {aisleOrder.map((aisle, index) => (
          <View key={aisle} style={styles.row}>
            <AppText style={styles.name}>{shopping.aisles[aisle]}</AppText>
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={shopping.formatMoveUp(shopping.aisles[aisle])}
              disabled={index === 0}
              onPress={() => void moveAisle(aisle, -1).catch(reportError)}
            />
            <IconButton
              variant="plain"
              icon="arrow-down"
              label={shopping.formatMoveDown(shopping.aisles[aisle])}
              disabled={index === aisleOrder.length - 1}
              onPress={() => void moveAisle(aisle, 1).catch(reportError)}
            />
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  name: { flex: 1, paddingVertical: SPACING.sm },
});
