import type { ReactNode } from 'react';

import { useAnnouncement } from '@presentation/hooks/use-announcement';

import { AppText } from '../base/app-text';

export function FieldError({ message }: { readonly message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
