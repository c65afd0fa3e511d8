import { useAppContext } from "@/hooks/useAppContext";
import { useShowToast } from "@/hooks/useShowToast";
import { COMMON_TEXT } from "@/i18n/commonText";
import { MOUNT_TEXT } from "@/i18n/mountText";
import type { MountOffset } from "@/types/attitude";

/** Returns the two actions that change the mount offset. Each reports its result in a toast. */
export function useLevelAttitude() {
  const { services, stores } = useAppContext();
  const showToast = useShowToast();

  function saveMountOffset(offset: MountOffset, confirmation: string) {
    const { settings, isUnread, updateSettings } = stores.preferences.getState();
    const { attitudeOffsetPitch, attitudeOffsetRoll } = settings;
    const undo = {
      label: MOUNT_TEXT.undo,
      onPress: () => updateSettings({ attitudeOffsetPitch, attitudeOffsetRoll }),
    };
    // Unread settings hold the default offset, which Undo would store as the previous one.
    showToast({ kind: "info", text: confirmation, action: isUnread ? undefined : undo });
    updateSettings({ attitudeOffsetPitch: offset.pitchDeg, attitudeOffsetRoll: offset.rollDeg });
  }

  function levelAttitude() {
    if (stores.preferences.getState().settings.demoMode) {
      showToast({ kind: "error", text: MOUNT_TEXT.levellingRefusals.demo });
      return;
    }
    const measurement = services.flightSource.measureMountOffset(
      stores.currentFlight.getState().flightPhase
    );
    if (measurement.status === "measured") {
      saveMountOffset(measurement.offset, MOUNT_TEXT.levelled);
    } else {
      showToast({
        kind: "error",
        text: MOUNT_TEXT.levellingRefusals[measurement.status],
        action: { label: COMMON_TEXT.retry, onPress: levelAttitude },
      });
    }
  }

  function resetAttitude() {
    saveMountOffset({ pitchDeg: 0, rollDeg: 0 }, MOUNT_TEXT.reset);
  }

  return { levelAttitude, resetAttitude };
}
