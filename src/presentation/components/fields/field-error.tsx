import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../base/app-text';

export function FieldError({ message }: { readonly message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
