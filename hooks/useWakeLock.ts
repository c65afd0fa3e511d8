import { useEffect } from "react";
import { useAppContext } from "@/hooks/useAppContext";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";

/** Keeps the screen on while `isInstrumentPageShown`, and on every screen in flight. */
export function useWakeLock(isInstrumentPageShown: boolean): void {
  const { acquireWakeLock } = useAppContext().services;
  const isAirborne = useCurrentFlight((state) => state.flightPhase === "airborne");
  const isWakeLockRequired = isInstrumentPageShown || isAirborne;
  useEffect(
    () => (isWakeLockRequired ? acquireWakeLock() : undefined),
    [isWakeLockRequired, acquireWakeLock]
  );
}
