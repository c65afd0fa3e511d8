import { fireEvent, screen } from "@testing-library/react-native";
import { getCanvasPicture } from "@/__tests__/support/captureCanvas";
import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";

test.each([
  [true, "redraws"],
  [false, "does not redraw"],
])("on the engine page with isScrolling %p, the flight display %s", async (isScrolling) => {
  const app = await renderApp();
  app.flightSource.script = (elapsedMs) => ({ rollDeg: elapsedMs / 1000 });
  await swipeLeft();
  await fireEvent(screen.getByTestId("pager"), "scrollingChange", isScrolling);
  await advanceTime(200);
  const previousPicture = getCanvasPicture("flight-canvas");

  await advanceTime(500);

  expect(getCanvasPicture("flight-canvas") !== previousPicture).toBe(isScrolling);
});
