import { useFocusEffect } from '@react-navigation/native';

import { useServices } from './use-services';

/** Keeps the display on while the calling screen has the focus. */
export function useKeepScreenOn(): void {
  useFocusEffect(useServices().system.keepScreenOn);
}
