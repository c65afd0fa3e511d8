import { NavigationBar } from "expo-navigation-bar";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Platform } from "react-native";
import { ignoreRejection } from "@/device/ignoreRejection";

export function enterFullScreen(): void {
  ignoreRejection(lockAsync(OrientationLock.LANDSCAPE));
  if (Platform.OS === "android") {
    NavigationBar.setHidden(true);
  }
}
