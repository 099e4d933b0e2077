import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Icon, type IconName } from '@presentation/components/base/icon';
import { formatMinutes } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

interface TileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly minutes: number | null;
}

function TimeTile({ icon, label, minutes }: TileProps): ReactNode {
  const styles = useStyles();
  if (minutes === null) return null;

  return (
    <View accessible aria-label={`${label} ${formatMinutes(minutes)}`} style={styles.tile}>
      <View style={styles.disc}>
        <Icon name={icon} color="primary" />
      </View>
      <AppText variant="bodyBold">{formatMinutes(minutes)}</AppText>
      <AppText variant="caption" color="mutedText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function TimeTiles({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      <TimeTile icon="cut-outline" label={strings.detail.prep} minutes={recipe.prepMinutes} />
      <TimeTile icon="flame-outline" label={strings.detail.cook} minutes={recipe.cookMinutes} />
      <TimeTile icon="time-outline" label={strings.detail.total} minutes={getTotalMinutes(recipe)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  tile: { flexGrow: 1, alignItems: 'center', minWidth: '30%' },
  disc: {
    marginBottom: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  label: { textTransform: 'uppercase' },
}));
