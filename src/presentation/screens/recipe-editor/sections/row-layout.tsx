import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@presentation/components/base/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { FieldError } from '@presentation/components/fields/field-error';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly rowName: string;
  readonly menuIcon?: IconName;
  readonly onMenuPress: () => void;
  readonly children: ReactNode;
}

/** The fields of a row side by side, and then its menu button. */
export function RowLayout({ rowName, menuIcon = 'ellipsis-vertical', onMenuPress, children }: Props): ReactNode {
  const strings = useStrings();
  return (
    <View style={styles.row}>
      <View style={styles.fields}>{children}</View>
      <IconButton
        variant="plain"
        icon={menuIcon}
        label={strings.editor.formatMenuLabel(rowName)}
        onPress={onMenuPress}
      />
    </View>
  );
}

/** Content under the fields of a row, in line with their text. */
export function RowDetail({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.detail}>{children}</View>;
}

export function RowError({ message }: { readonly message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <RowDetail>
      <FieldError message={message} />
    </RowDetail>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.xs },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  detail: { width: '100%', paddingLeft: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
