import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LineRole } from '@domain/parsing/document/lines/text-line';
import { AppText } from '@presentation/components/base/app-text';
import { useStrings } from '@presentation/i18n/use-strings';
import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

/** At the default text size. It fits the longest role, so that the lines start in one column. */
const MIN_WIDTH = 94;

const ROLE_COLORS: Readonly<Record<LineRole, { fill: ColorName; text: ColorName; outline?: ColorName }>> = {
  title: { fill: 'primary', text: 'onPrimary' },
  description: { fill: 'cardOutline', text: 'text' },
  field: { fill: 'cardOutline', text: 'text' },
  heading: { fill: 'cardOutline', text: 'text' },
  ingredient: { fill: 'primaryTint', text: 'primary' },
  step: { fill: 'warningFill', text: 'warningText' },
  note: { fill: 'cardOutline', text: 'text' },
  leftOut: { fill: 'surface', text: 'mutedText', outline: 'cardOutline' },
};

export function LineRoleLabel({ lineRole }: { readonly lineRole: LineRole }): ReactNode {
  const strings = useStrings();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { fill, text, outline = fill } = ROLE_COLORS[lineRole];
  return (
    <View
      style={[
        styles.label,
        { minWidth: MIN_WIDTH * fontScale, backgroundColor: colors[fill], borderColor: colors[outline] },
      ]}
    >
      <AppText variant="captionBold" color={text}>
        {strings.sortLines.roles[lineRole]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', padding: SPACING.xs, borderRadius: RADII.pill, borderWidth: 1 },
});
