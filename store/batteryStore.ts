import { createStore, type StoreApi } from "zustand/vanilla";
import type { BatteryStatus } from "@/types/battery";
import type { AppServices } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

/** Android reports a change of level only at two thresholds, so the status is polled. */
const POLL_INTERVAL_MS = 10_000;

const UNKNOWN_STATUS: BatteryStatus = { levelFraction: null, isCharging: false };

export type BatteryStore = StoreApi<BatteryStatus>;

export function createBatteryStore(): BatteryStore {
  return createStore(() => UNKNOWN_STATUS);
}

/** Polls while the app is visible. The level is unknown in the background and after a failed read. */
export function startBatteryPolling(
  battery: BatteryStore,
  { lifecycle, readBatteryStatus }: Pick<AppServices, "lifecycle" | "readBatteryStatus">
): Unsubscribe {
  async function refreshStatus() {
    battery.setState(
      lifecycle.getState() === "background"
        ? UNKNOWN_STATUS
        : await readBatteryStatus().catch(() => UNKNOWN_STATUS)
    );
  }

  refreshStatus();
  const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
  const unsubscribeLifecycle = lifecycle.subscribe(refreshStatus);
  return () => {
    clearInterval(intervalId);
    unsubscribeLifecycle();
  };
}
