import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime } from "@/__tests__/support/renderApp";

/** Runs the gesture with test id `label` from start to finish. */
export async function performGesture(label, events = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(label), events));
  await advanceTime(0);
}

export async function tapTargets(...labels) {
  for (const label of labels) {
    await performGesture(label);
  }
}
