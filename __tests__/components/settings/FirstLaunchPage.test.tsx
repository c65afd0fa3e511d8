import { screen } from "@testing-library/react-native";
import {
  getAccessibilityValue,
  pressButton,
  readStoredValue,
  relaunchApp,
  renderApp,
} from "@/__tests__/support/renderApp";
import { createMemoryStorage } from "@/dev/memoryStorage";

function renderFreshInstall() {
  return renderApp({ storage: createMemoryStorage() });
}

test("shows the notice on a fresh install", async () => {
  await renderFreshInstall();
  expect(screen.getByText(/not for IFR primary use/)).toBeOnTheScreen();
  expect(screen.getByText(/drift in sustained turns/)).toBeOnTheScreen();
  expect(screen.getByText(/firm mount/)).toBeOnTheScreen();
});

test("accepting stores the time and preloads nothing", async () => {
  const app = await renderFreshInstall();
  await pressButton("I understand");
  expect(readStoredValue(app, "settings").disclaimerAcceptedAt).toBe("2027-06-01T12:00:00.000Z");
  expect(app.storage.writtenKeys).toEqual(["settings"]);
});

test("accepting requests location permission", async () => {
  const app = await renderFreshInstall();
  const requestPermission = jest.spyOn(app.flightSource, "requestLocationPermission");
  await pressButton("I understand");
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ["succeeds", false],
  ["is rejected", true],
])(
  "accepting opens the empty Settings page when the write %s",
  async (_description, isRejected) => {
    const app = await renderFreshInstall();
    app.storage.shouldReject = () => isRejected;
    await pressButton("I understand");
    expect(screen.getByText("No aircraft yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create aircraft" })).toBeEnabled();
  }
);

test("the next launch opens the flight display", async () => {
  const app = await renderFreshInstall();
  await pressButton("I understand");
  await relaunchApp(app);
  expect(getAccessibilityValue("Page")).toBe("Flight display");
});
