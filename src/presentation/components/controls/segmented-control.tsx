import type { ReactNode } from 'react';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { Touchable } from './touchable';
import { AppText, BarView } from '../base/app-text';

interface Props<Value extends string> {
  readonly segments: readonly { readonly value: Value; readonly label: string }[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

/** Switches between the parts of one screen. */
export function SegmentedControl<Value extends string>({ segments, selectedValue, onSelect }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <BarView role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText variant="bodyBold" color={value === selectedValue ? 'text' : 'mutedText'} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </BarView>
  );
}

/** The inset of a segment is its own border, so that it counts towards the 44-point target. */
const TRACK_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.segmentTrack },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: TRACK_INSET,
    borderColor: colors.segmentTrack,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
  label: { textAlign: 'center' },
}));
