import { createStore, type StoreApi } from "zustand/vanilla";
import type { ShowToast, ToastMessage } from "@/types/toast";

interface ToastState {
  message: ToastMessage | null;
  /** Messages that arrived while `message` offered an action, oldest first. */
  queue: readonly ToastMessage[];
  /** Replaces the current message, unless that offers an action and the new one can be queued. */
  showToast: ShowToast;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

function addMessage({ message, queue }: ToastState, newMessage: ToastMessage): Partial<ToastState> {
  const canWait = newMessage.canWait ?? newMessage.action === undefined;
  const otherMessages = queue.filter(({ text }) => text !== newMessage.text);
  return canWait && message?.action !== undefined
    ? { queue: [...otherMessages, newMessage] }
    : { message: newMessage, queue: otherMessages };
}

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    message: null,
    queue: [],
    showToast: (message) => set((state) => addMessage(state, message)),
    dismissToast: () => set(({ queue }) => ({ message: queue[0] ?? null, queue: queue.slice(1) })),
  }));
}
