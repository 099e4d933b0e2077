import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@domain/device/appearance';
import type { SystemServices } from '@domain/device/system-services';

import { COLORS_BY_SCHEME } from './colors';
import { ColorSchemeContext } from './theme-context';

interface Props {
  readonly appearance: Appearance;
  readonly system: SystemServices;
  readonly children: ReactNode;
}

export function ThemeProvider({ appearance, system, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    system.applyAppearance(appearance, COLORS_BY_SCHEME[scheme].background);
  }, [system, appearance, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
