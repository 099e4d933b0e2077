import { createContext } from 'react';
import { useStore } from 'zustand';

import type { EditorSession, FormAccess } from '@application/editor/editor-session';
import { useRequiredContext } from '@presentation/hooks/use-required-context';

import type { FieldAddress } from './field-order';
import type { ViewStore } from './view-store';

/** What the parts of the editor share. It never changes, so reading it causes no render. Values arrive by props. */
export interface Editor extends FormAccess {
  readonly viewStore: ViewStore;
  readonly pasteStore: EditorSession['pasteStore'];
  /** Records that `field` has the focus. If it came from another field, the lines typed there are split. */
  readonly activateField: (field: FieldAddress) => void;
  readonly focusField: (field: FieldAddress) => void;
  readonly focusNextField: (field: FieldAddress) => void;
  /** Splits the whole ingredient lines that have been typed into the fields of rows. */
  readonly splitLines: () => void;
  /** Disables Save until it has finished. */
  readonly pickPhotos: EditorSession['pickPhotos'];
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}

/** Returns the name of the active field if it belongs to `ownerId`, and otherwise null. */
export function useActiveFieldName(ownerId: string): string | null {
  return useStore(useEditor().viewStore, ({ activeField }) =>
    activeField?.ownerId === ownerId ? activeField.name : null,
  );
}
