import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@presentation/i18n/use-strings';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { TextField } from './text-field';
import { Icon } from '../base/icon';
import { IconButton } from '../controls/icon-button';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly maxLength: number;
  readonly onChangeText: (text: string) => void;
  readonly onFocus?: () => void;
  readonly onSubmitEditing?: () => void;
}

export function SearchField(props: Props): ReactNode {
  const strings = useStrings();
  return (
    <View style={styles.container}>
      <TextField
        {...props}
        role="searchbox"
        isLabelVisible={false}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color="mutedText" />
      </View>
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={strings.common.clearSearch}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { borderRadius: RADII.pill, paddingHorizontal: SIZES.touchTarget - SPACING.xs },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
