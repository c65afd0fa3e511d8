import { createContext, use } from "react";
import { TOUCH_TARGETS } from "@/constants/layout";

/** True inside a form that a pilot may use in flight. */
export const InFlightFormContext = createContext(false);

/** Returns the minimum side of a control, in points. */
export function useTouchTargetSize(): number {
  return use(InFlightFormContext) ? TOUCH_TARGETS.inFlight : TOUCH_TARGETS.standard;
}
