import { screen } from "@testing-library/react-native";
import { getAccessibilityValue, renderApp, swipeLeft } from "@/__tests__/support/renderApp";

test("acceptance check 11: two left swipes show the engine panel, then Settings", async () => {
  await renderApp();

  await swipeLeft();
  expect(getAccessibilityValue("Page")).toBe("Engine panel");
  expect(screen.getByText("No engine data")).toBeOnTheScreen();

  await swipeLeft();
  expect(getAccessibilityValue("Page")).toBe("Settings");
  expect(screen.getByText("Demo mode")).toBeOnTheScreen();
});
