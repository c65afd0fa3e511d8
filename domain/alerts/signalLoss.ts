/** A signal that has not arrived yet, as at launch, is `awaited` rather than `lost`. */
export type SignalState = "awaited" | "present" | "lost";

export function updateSignalState(state: SignalState, isPresent: boolean): SignalState {
  if (isPresent) {
    return "present";
  }
  return state === "awaited" ? "awaited" : "lost";
}
