import { createStore, type StoreApi } from "zustand/vanilla";
import type { ShowToast, ToastMessage } from "@/types/toast";

interface ToastState {
  /** A new message replaces the previous one. */
  message: ToastMessage | null;
  showToast: ShowToast;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (message) => set({ message }),
    dismissToast: () => set({ message: null }),
  }));
}
