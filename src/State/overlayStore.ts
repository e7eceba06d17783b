import type { ReactNode } from "react";
import { createStore, type StoreApi } from "zustand";

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: number;
  message: string;
  actions: ToastAction[];
}

/** What lies above every screen: one toast and one dialog. */
export interface OverlayState {
  toast: Toast | null;
  dialog: ReactNode;
  showToast(message: string, actions?: ToastAction[]): void;
  hideToast(): void;
  showDialog(dialog: ReactNode): void;
  hideDialog(): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let toastCount = 0;
  return createStore<OverlayState>((set) => ({
    toast: null,
    dialog: null,
    showToast: (message, actions = []) => set({ toast: { id: ++toastCount, message, actions } }),
    hideToast: () => set({ toast: null }),
    showDialog: (dialog) => set({ dialog }),
    hideDialog: () => set({ dialog: null }),
  }));
}
