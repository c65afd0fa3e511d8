import { Skia } from "@shopify/react-native-skia";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  renderApp,
  swipeLeft,
} from "@/__tests__/support/renderApp";
import { TYPEFACES } from "@/__tests__/support/typefaces";
import { createMemoryStorage } from "@/dev/memoryStorage";

describe("wake lock", () => {
  test.each([
    ["flight display", 0, 1],
    ["engine panel", 1, 1],
    ["settings page", 2, 0],
  ])("the %s, at index %d, holds %d", async (_pageName, pageIndex, expectedLockCount) => {
    const app = await renderApp();

    await swipeLeft(pageIndex);

    expect(app.wakeLocks.size).toBe(expectedLockCount);
  });
});

describe("sensors", () => {
  test("stay off until the notice is accepted", async () => {
    const app = await renderApp({ storage: createMemoryStorage() });

    expect(app.flightSource.listeners.size).toBe(0);
  });

  test.each([
    ["background", 0],
    ["inactive", 1],
  ])("in the lifecycle state %s have %d subscriptions", async (state, expectedCount) => {
    const app = await renderApp();

    await act(async () => app.lifecycle.setState(state));

    expect(app.flightSource.listeners.size).toBe(expectedCount);
  });
});

describe("navigation", () => {
  test("an unknown route redirects to the flight display", async () => {
    await renderApp({ initialUrl: "/no/such/route" });

    expect(getAccessibilityValue("Page")).toBe("Flight display");
  });

  test("a screen reader changes the page with the page dots", async () => {
    await renderApp();

    await fireEvent(screen.getByLabelText("Page"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(getAccessibilityValue("Page")).toBe("Engine panel");
  });
});

describe("crashes", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  test("a failed launch replaces the splash screen with the crash screen", async () => {
    const app = await renderApp({ loadFonts: () => Promise.reject(new Error("Injected failure")) });

    expect(screen.getByText("KitGlass stopped working")).toBeOnTheScreen();
    expect(app.hideSplashScreen).toHaveBeenCalled();
  });

  test("Try again repeats a failed launch", async () => {
    const loadFonts = jest
      .fn()
      .mockRejectedValueOnce(new Error("Injected failure"))
      .mockResolvedValue(TYPEFACES);
    await renderApp({ loadFonts });

    await pressButton("Try again");

    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  });

  test("an error while drawing a frame shows the page's crash screen", async () => {
    await renderApp();
    const canvasPrototype = Object.getPrototypeOf(Skia.PictureRecorder().beginRecording());
    jest.spyOn(canvasPrototype, "rotate").mockImplementation(() => {
      throw new Error("Injected failure");
    });

    await advanceTime(200);

    expect(screen.getByText("Flight display stopped working")).toBeOnTheScreen();
  });

  test("a failing flight display leaves the other two pages usable", async () => {
    jest.spyOn(Skia, "MakeVertices").mockImplementation(() => {
      throw new Error("Injected failure");
    });
    await renderApp();
    expect(screen.getByText("Flight display stopped working")).toBeOnTheScreen();

    await swipeLeft();
    expect(screen.getByText("No engine data")).toBeOnTheScreen();

    await swipeLeft();
    expect(screen.getByText("Demo mode")).toBeOnTheScreen();
  });
});
