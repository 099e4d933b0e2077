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
  readonly isRemoval: boolean;
}

interface ShownToast extends ToastContent {
  /** The key of `sheet` when the toast appeared. A later sheet covers the toast. */
  readonly sheetKey: number | undefined;
}

/** Toasts with and without an Undo button have separate slots, so that a message never replaces an Undo. */
export type ToastSlot = 'messageToast' | 'undoToast';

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
  /** `slot` defaults to `undoToast`. */
  readonly hideToast: (slot?: ToastSlot) => void;
}

interface OverlayState {
  /** The last sheet that was opened. It stays set after `closeSheet`, for the closing animation. */
  readonly sheet: { readonly key: number; readonly content: ReactElement } | null;
  readonly isSheetOpen: boolean;
  readonly sheetInputStatus: SheetInputStatus;
  readonly messageToast: ShownToast | null;
  readonly undoToast: ShownToast | null;
  readonly actions: OverlayActions;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  function setToast(content: ToastContent): void {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(content.message);
    const slot: ToastSlot = content.undoCallbacks.length === 0 ? 'messageToast' : 'undoToast';
    store.setState(({ sheet }) => ({ messageToast: null, [slot]: { ...content, sheetKey: sheet?.key } }));
  }

  function getRemovalToast(): ShownToast | null {
    const { undoToast } = store.getState();
    return undoToast?.isRemoval === true ? undoToast : null;
  }

  const store = createStore<OverlayState>((set, get) => ({
    sheet: null,
    isSheetOpen: false,
    sheetInputStatus: 'unchanged',
    messageToast: null,
    undoToast: null,
    actions: {
      openSheet(content) {
        Keyboard.dismiss();
        const sheet = { key: (get().sheet?.key ?? 0) + 1, content };
        // A removal stays undoable, because the next one may be made through this sheet.
        set({
          sheet,
          isSheetOpen: true,
          sheetInputStatus: 'unchanged',
          messageToast: null,
          undoToast: getRemovalToast(),
        });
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
        setToast({ message, undoCallbacks: onUndo === undefined ? [] : [onUndo], undoLabel, isRemoval: false });
      },

      showRemovalToast(message, onUndo) {
        const earlierCallbacks = getRemovalToast()?.undoCallbacks ?? [];
        setToast({ message, undoCallbacks: [onUndo, ...earlierCallbacks], isRemoval: true });
      },

      hideToast: (slot = 'undoToast') => set({ [slot]: null }),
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
