import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ignoreRejection } from "@/device/ignoreRejection";
import type { Unsubscribe } from "@/types/subscription";

let acquisitionCount = 0;

/** Each lock has its own tag, so releasing one leaves the others held. */
export function acquireWakeLock(): Unsubscribe {
  acquisitionCount += 1;
  const tag = `kitglass-${acquisitionCount}`;
  const activation = activateKeepAwakeAsync(tag);
  ignoreRejection(activation);
  return () => ignoreRejection(activation.then(() => deactivateKeepAwake(tag)));
}
