import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Selection } from '@presentation/hooks/use-selection';
import { useStrings } from '@presentation/i18n/use-strings';

import { TextButton } from './text-button';
import { AppText } from '../base/app-text';

export function SelectionHeader<Key>({
  selection,
}: {
  readonly selection: Omit<Selection<Key>, 'toggleKey'>;
}): ReactNode {
  const strings = useStrings();
  const { selectedKeys, totalCount, toggleAll } = selection;
  const isAllSelected = selectedKeys.size === totalCount;

  return (
    <View style={styles.header}>
      <AppText variant="caption" color="mutedText">
        {strings.common.formatSelectedCount(selectedKeys.size, totalCount)}
      </AppText>
      <TextButton label={isAllSelected ? strings.common.selectNone : strings.common.selectAll} onPress={toggleAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
