import { AppState } from "react-native";
import type { AppLifecycle, LifecycleState } from "@/types/services";

function convertAppState(appState: typeof AppState.currentState): LifecycleState {
  return appState === "active" || appState === "background" ? appState : "inactive";
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", (appState) =>
      onChange(convertAppState(appState))
    );
    return () => subscription.remove();
  },
};
