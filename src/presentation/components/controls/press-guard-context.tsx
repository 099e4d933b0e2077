import { createContext, type ReactNode, use, useId, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@presentation/hooks/use-required-context';

import { createPressGuard, type PressGuard } from './press-guard';

const PressGuardContext = createContext<PressGuard | null>(null);

/**
 * The id of the item that the controls below act on. Provide it wherever mounted controls are reused for another item,
 * as in a recycled list cell, so that the guard treats them as different controls.
 */
export const PressScopeContext = createContext<string | null>(null);

/** Provides the guard and reports every touch to it, so that a touch that hits no control still extends its sequence. */
export function PressGuardProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [guard] = useState(createPressGuard);

  function observeTouch({ nativeEvent }: GestureResponderEvent): boolean {
    guard.recordTouch(nativeEvent);
    return false;
  }

  return (
    <View testID="press-guard" collapsable={false} onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
      <PressGuardContext value={guard}>{children}</PressGuardContext>
    </View>
  );
}

interface ControlGuard extends Pick<PressGuard, 'recordTouch'> {
  /** Returns whether the calling control may act on the current touch. */
  readonly claimSequence: () => boolean;
}

/** Binds the guard to the calling control, which counts as a different control when a value of `identity` changes. */
export function usePressGuard(identity: readonly (string | boolean | undefined)[] = []): ControlGuard {
  const { recordTouch, claimSequence } = useRequiredContext(PressGuardContext, 'PressGuardContext');
  const scopeId = use(PressScopeContext);
  const instanceId = useId();
  return { recordTouch, claimSequence: () => claimSequence(JSON.stringify([instanceId, scopeId, ...identity])) };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
