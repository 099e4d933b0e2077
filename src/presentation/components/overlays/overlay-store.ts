import { createContext, type ReactElement, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@presentation/hooks/use-required-context';

type SheetInputStatus = 'unchanged' | 'changed' | 'confirmingDiscard';

/** A rejection is shown to the user. */
type UndoCallback = () => void | Promise<unknown>;

interface ToastContent {
  readonly message: string;
  /** What the Undo button calls, the latest change first. Without one, the toast has no button. */
  readonly undoCallbacks: readonly UndoCallback[];
  readonly undoLabel?: string;
}

interface ShownToast extends ToastContent {
  /** The key of `sheet` when the toast appeared. A later sheet covers the toast. */
  readonly sheetKey: number | undefined;
}

/** Separate slots ensure that a message never replaces an Undo, and that no toast replaces the Undo of a removal. */
export type ToastSlot = 'messageToast' | 'undoToast' | 'removalToast';

interface OverlayActions {
  /** Shows `content`, which renders a `Sheet`. If a sheet is open, `content` replaces it. */
  readonly openSheet: (content: ReactElement) => void;
  readonly closeSheet: () => void;
  /** Handles the close button, the backdrop, a drag and Android's back. It asks first if the sheet's input has changed. */
  readonly dismissSheet: () => void;
  readonly setSheetInputStatus: (status: SheetInputStatus) => void;
  /** Shows `message`, with an Undo button if `onUndo` is given. */
  readonly showToast: (message: string, onUndo?: UndoCallback, undoLabel?: string) => void;
  /** Shows `message` with an Undo button, which also undoes the earlier removals whose toast has not expired. */
  readonly showRemovalToast: (message: string, onUndo: UndoCallback) => void;
  readonly hideToast: (slot: ToastSlot) => void;
  /** Hides every toast that has an Undo button. */
  readonly hideUndoToasts: () => void;
}

interface OverlayState {
  /** The last sheet that was opened. It stays set after `closeSheet`, for the closing animation. */
  readonly sheet: { readonly key: number; readonly content: ReactElement } | null;
  readonly isSheetOpen: boolean;
  readonly sheetInputStatus: SheetInputStatus;
  readonly messageToast: ShownToast | null;
  readonly undoToast: ShownToast | null;
  readonly removalToast: ShownToast | null;
  readonly actions: OverlayActions;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  function setToast(slot: ToastSlot, content: ToastContent): void {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(content.message);
    store.setState(({ sheet }) => ({ messageToast: null, [slot]: { ...content, sheetKey: sheet?.key } }));
  }

  const store = createStore<OverlayState>((set, get) => ({
    sheet: null,
    isSheetOpen: false,
    sheetInputStatus: 'unchanged',
    messageToast: null,
    undoToast: null,
    removalToast: null,
    actions: {
      openSheet(content) {
        Keyboard.dismiss();
        const sheet = { key: (get().sheet?.key ?? 0) + 1, content };
        // A removal stays undoable, because the next one may be made through this sheet.
        set({ sheet, isSheetOpen: true, sheetInputStatus: 'unchanged', messageToast: null, undoToast: null });
      },

      closeSheet() {
        if (!get().isSheetOpen) return;
        Keyboard.dismiss();
        set({ isSheetOpen: false });
      },

      dismissSheet() {
        if (get().sheetInputStatus === 'unchanged') return get().actions.closeSheet();
        Keyboard.dismiss();
        set({ sheetInputStatus: 'confirmingDiscard' });
      },

      setSheetInputStatus: (sheetInputStatus) => set({ sheetInputStatus }),

      showToast(message, onUndo, undoLabel) {
        if (onUndo === undefined) setToast('messageToast', { message, undoCallbacks: [] });
        else setToast('undoToast', { message, undoCallbacks: [onUndo], undoLabel });
      },

      showRemovalToast(message, onUndo) {
        const earlierCallbacks = get().removalToast?.undoCallbacks ?? [];
        set({ undoToast: null });
        setToast('removalToast', { message, undoCallbacks: [onUndo, ...earlierCallbacks] });
      },

      hideToast: (slot) => set({ [slot]: null }),

      hideUndoToasts: () => set({ undoToast: null, removalToast: null }),
    },
  }));
  return store;
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayState<Slice>(selector: (state: OverlayState) => Slice): Slice {
  return useStore(useRequiredContext(OverlayContext, 'OverlayContext'), selector);
}

export function useOverlays(): OverlayActions {
  return useOverlayState((state) => state.actions);
}

/** Returns a `closeSheet` for use after awaited work. It does nothing once another sheet has replaced the caller's. */
export function useCloseOwnSheet(): () => void {
  const store = useRequiredContext(OverlayContext, 'OverlayContext');
  const [ownSheet] = useState(store.getState().sheet);

  return () => {
    const { sheet, actions } = store.getState();
    if (sheet === ownSheet) actions.closeSheet();
  };
}
