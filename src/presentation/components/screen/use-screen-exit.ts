import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import once from 'lodash/once';
import { useEffect, useState } from 'react';

import { useOverlays } from '@presentation/components/overlays/overlay-store';

interface UnsavedChangesGuard {
  readonly hasChanges: boolean;
  /** Called instead of going back while `hasChanges`. Calling `resumeExit` dispatches that navigation. */
  readonly confirmDiscard: (resumeExit: () => void) => void;
}

/**
 * Returns a function that leaves the calling screen after awaited work, bypassing `guard`. It calls `navigate` once
 * the screen has the focus, and never if the screen has unmounted: the navigator would apply a direct `goBack` or
 * `replace` to whichever screen is on top by then.
 */
export function useScreenExit(guard?: UnsavedChangesGuard): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { closeSheet } = useOverlays();
  const [exit, setExit] = useState<{ readonly navigate: () => void } | null>(null);

  function exitScreen(navigate: () => void): void {
    setExit({
      navigate: once(() => {
        // A sheet that was opened during the work would otherwise act on a screen that has gone.
        closeSheet();
        navigate();
      }),
    });
  }

  usePreventRemove(guard?.hasChanges === true && exit === null, ({ data }) =>
    guard?.confirmDiscard(() => exitScreen(() => navigation.dispatch(data.action))),
  );

  // This effect must follow those of usePreventRemove, which disarm the guard.
  useEffect(() => {
    if (isFocused) exit?.navigate();
  }, [exit, isFocused]);

  return exitScreen;
}

/** Goes back as soon as `isObsolete` is true and the calling screen has the focus. */
export function useExitWhenObsolete(isObsolete: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isObsolete && isFocused) navigation.goBack();
  }, [isObsolete, isFocused, navigation]);
}
