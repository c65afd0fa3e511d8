export interface ToastMessage {
  kind: "error" | "info";
  text: string;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (message: ToastMessage) => void;
