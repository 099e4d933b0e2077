import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@presentation/components/controls/icon-button';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly rowName: string;
  readonly onMenuPress: () => void;
  /** Content before the fields. */
  readonly marker?: ReactNode;
  readonly children: ReactNode;
}

/** The fields of a row in a column, with the row's menu button beside them. */
export function RowLayout({ rowName, onMenuPress, marker, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {marker}
      <View style={styles.fields}>{children}</View>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        label={strings.editor.formatMenuLabel(rowName)}
        onPress={onMenuPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md, marginBottom: SPACING.xs },
  fields: { flex: 1, gap: SPACING.xs },
});
