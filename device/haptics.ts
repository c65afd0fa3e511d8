import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { ignoreRejection } from "@/device/ignoreRejection";

export function triggerHapticPulse(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Error));
}
