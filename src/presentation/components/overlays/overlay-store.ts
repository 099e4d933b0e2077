import { createContext, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@presentation/hooks/use-required-context';
import { strings } from '@presentation/i18n/strings';

interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

type SheetInputStatus = 'unchanged' | 'changed' | 'confirmingDiscard';

interface OverlayActions {
  /** Shows `content`, which renders a `Sheet`. If a sheet is open, `content` replaces it. */
  readonly openSheet: (content: ReactElement) => void;
  readonly closeSheet: () => void;
  /** Handles the close button, the backdrop, a drag and Android's back. It asks first if the sheet's input has changed. */
  readonly dismissSheet: () => void;
  readonly setSheetInputStatus: (status: SheetInputStatus) => void;
  readonly showToast: (message: string, action?: ToastAction) => void;
  readonly showUndoToast: (message: string, onUndo: () => void) => void;
  readonly hideToast: () => void;
}

interface OverlayState {
  /** The last sheet that was opened. It stays set after `closeSheet`, for the closing animation. */
  readonly sheet: { readonly key: number; readonly content: ReactElement } | null;
  readonly isSheetOpen: boolean;
  readonly sheetInputStatus: SheetInputStatus;
  readonly toast: { readonly message: string; readonly action?: ToastAction } | null;
  readonly actions: OverlayActions;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    sheet: null,
    isSheetOpen: false,
    sheetInputStatus: 'unchanged',
    toast: null,
    actions: {
      openSheet(content) {
        Keyboard.dismiss();
        const sheet = { key: (get().sheet?.key ?? 0) + 1, content };
        set({ sheet, isSheetOpen: true, sheetInputStatus: 'unchanged', toast: null });
      },

      closeSheet() {
        if (!get().isSheetOpen) return;
        Keyboard.dismiss();
        set({ isSheetOpen: false });
      },

      dismissSheet() {
        if (get().sheetInputStatus === 'unchanged') return get().actions.closeSheet();
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(strings.common.discardTitle);
        set({ sheetInputStatus: 'confirmingDiscard' });
      },

      setSheetInputStatus: (sheetInputStatus) => set({ sheetInputStatus }),

      showToast(message, action) {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(message);
        set({ toast: { message, action } });
      },

      showUndoToast: (message, onUndo) =>
        get().actions.showToast(message, { label: strings.common.undo, onPress: onUndo }),

      hideToast: () => set({ toast: null }),
    },
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayState<Slice>(selector: (state: OverlayState) => Slice): Slice {
  return useStore(useRequiredContext(OverlayContext, 'OverlayContext'), selector);
}

export function useOverlays(): OverlayActions {
  return useOverlayState((state) => state.actions);
}
