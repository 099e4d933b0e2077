import type { ReactNode } from 'react';

import { AppText } from '../base/app-text';

export function FieldError({ message }: { readonly message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
