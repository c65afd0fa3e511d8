import { useAppContext } from "@/hooks/useAppContext";
import { useLevelAttitude } from "@/hooks/useLevelAttitude";
import { useShowToast } from "@/hooks/useShowToast";
import { MOUNT_TEXT } from "@/i18n/mountText";
import type { MountFault } from "@/types/flight";
import type { ToastMessage } from "@/types/toast";

/** Returns the tap handler of a mount flag, which explains the fault and offers its remedy. */
export function useMountFaultHelp(): (fault: MountFault) => void {
  const { stores } = useAppContext();
  const showToast = useShowToast();
  const { levelAttitude } = useLevelAttitude();

  const levelAction = { label: MOUNT_TEXT.levelNow, onPress: levelAttitude };
  const actions: Record<MountFault, ToastMessage["action"]> = {
    needsLevelling: levelAction,
    checkLevel: levelAction,
    mountMoving: {
      label: MOUNT_TEXT.useYoke,
      onPress: () => stores.preferences.getState().updateSettings({ mountType: "yoke" }),
    },
    mayBeReversed: undefined,
    checkBank: undefined,
  };

  return (fault) =>
    showToast({ kind: "info", text: MOUNT_TEXT.flags[fault].help, action: actions[fault] });
}
