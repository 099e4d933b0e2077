import { createContext } from 'react';

import type { EditorSession } from '@application/drafts/editor-session';
import { useRequiredContext } from '@presentation/hooks/use-required-context';

import type { FieldAddress } from './field-order';
import type { FocusStore } from './focus-store';

/** What the parts of the editor share. It never changes, so reading it causes no render. Values arrive by props. */
export interface Editor {
  readonly session: EditorSession;
  readonly focusStore: FocusStore;
  readonly focusField: (field: FieldAddress) => void;
  readonly focusNextField: (field: FieldAddress) => void;
  readonly clearErrors: (ownerId: string, fieldNames: readonly string[]) => void;
  /** Calls `session.pickPhotos`, and disables Save until it has finished. */
  readonly pickPhotos: EditorSession['pickPhotos'];
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
