import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime } from "@/__tests__/support/renderApp";

const TAP_SPACING = 100;
let tapCount = 0;

/** Runs the gesture with test id `label` from start to finish. */
export async function performGesture(label, events = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(label), events));
  await advanceTime(0);
}

/** `point` is in window coordinates; the other `fields` complete each event of the gesture. */
export function tapTargetAt(label, point, fields = {}) {
  const event = { absoluteX: point.x, absoluteY: point.y, ...fields };
  return performGesture(
    label,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...event, state }))
  );
}

/** Taps each target at its own point, so that the tap guard treats no tap as a repeat. */
export async function tapTargets(...labels) {
  for (const label of labels) {
    tapCount += 1;
    await tapTargetAt(label, { x: tapCount * TAP_SPACING, y: 0 });
  }
}

/** As `tapTargets`, for taps that a blocked JavaScript thread has queued. */
export async function tapTargetsWithoutRender(...labels) {
  await act(() => {
    for (const label of labels) {
      tapCount += 1;
      const point = { absoluteX: tapCount * TAP_SPACING, absoluteY: 0 };
      fireGestureHandler(getByGestureTestId(label), [point, point]);
    }
  });
  await advanceTime(0);
}
