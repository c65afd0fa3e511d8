export interface ToastMessage {
  kind: "error" | "info";
  text: string;
  action?: { label: string; onPress: () => void };
  /** Set for an `action` that the pilot did not cause, so that it never replaces another action. */
  canWait?: boolean;
}

export type ShowToast = (message: ToastMessage) => void;
