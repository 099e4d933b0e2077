import { useWindowDimensions } from 'react-native';

/** The shortest side of a tablet's window, in points. */
const MIN_TABLET_SIZE = 600;

interface CookLayout {
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** True for a phone in landscape, where the header and the footer must each fit in one row. */
  readonly isCompact: boolean;
}

export function useCookLayout(): CookLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  return { isLandscape, isTablet, isCompact: isLandscape && !isTablet };
}
