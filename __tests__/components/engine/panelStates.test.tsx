import { screen } from "@testing-library/react-native";
import { openEnginePanel, renderEnginePanel } from "@/__tests__/components/engine/renderEngine";
import { getAccessibilityValue, pressButton, renderApp } from "@/__tests__/support/renderApp";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createStorageEntries } from "@/dev/storedData";

describe("when the module sends no frame for 3 s", () => {
  test("the values are removed and an active warning stays", async () => {
    const app = await renderEnginePanel({ readings: { oilPress: 8 } });
    await app.emitReadings(null, 4000);
    expect(screen.getByText("No engine data")).toBeOnTheScreen();
    expect(getAccessibilityValue("RPM")).toBe("no data");
    expect(getAccessibilityValue("Oil pressure")).toBe("no data, low warning");
  });

  test("the next frame restores the panel", async () => {
    const app = await renderEnginePanel();
    await app.emitReadings(null, 4000);
    await app.emitReadings({ rpm: 4800 });
    expect(screen.queryByText("No engine data")).toBeNull();
    expect(getAccessibilityValue("RPM")).toBe("4800 RPM");
  });
});

test.each([
  ["limits:kitfox", "Open limits", "Set limits"],
  ["tanks:kitfox", "Open tanks", "Add tanks"],
])("while %s is unread the panel offers %s, not %s", async (unreadKey, expectedName, otherName) => {
  const storage = createMemoryStorage(
    createStorageEntries({ settings: { sensorSource: "module" } })
  );
  storage.shouldReject = (_operation, key) => key === unreadKey;
  await renderEnginePanel({ storage });
  expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: otherName })).toBeNull();
});

test("without limits a banner opens the limits editor", async () => {
  await renderEnginePanel({ aircraft: { limits: null } });
  expect(screen.getByText("Engine limits not set")).toBeOnTheScreen();
  await pressButton("Set limits");
  expect(screen.getByRole("heading", { name: /limits/i })).toBeOnTheScreen();
});

test("without tanks the fuel card opens the tanks editor", async () => {
  await renderEnginePanel({ aircraft: { tankCapacities: {} } });
  await pressButton("Add tanks");
  expect(screen.getAllByRole("heading", { name: /tanks/i })[0]).toBeOnTheScreen();
});

describe("a tank without a capacity", () => {
  const aircraft = { tankCapacities: { Left: 40, Right: null } };

  test("shows its quantity and a prompt instead of a percentage", async () => {
    await renderEnginePanel({ aircraft });
    expect(screen.getByText("set capacity")).toBeOnTheScreen();
    expect(getAccessibilityValue("Right tank")).toBe("25.6 L");
  });

  test("opens the tanks editor", async () => {
    await renderEnginePanel({ aircraft });
    await pressButton("Right: set capacity");
    expect(screen.getByDisplayValue("Right")).toBeOnTheScreen();
  });
});

describe("without an aircraft", () => {
  beforeEach(async () => {
    await renderApp({ storedData: { aircraftList: [] }, flight: { groundSpeedKt: 0 } });
    await openEnginePanel();
  });

  test("a prompt replaces the gauges", () => {
    expect(screen.getByText("Create an aircraft in Settings")).toBeOnTheScreen();
    expect(screen.queryByLabelText("RPM")).toBeNull();
  });

  test("the prompt opens Settings", async () => {
    await pressButton("Go to Settings");
    expect(getAccessibilityValue("Page")).toBe("Settings");
  });

  test("the demo replaces the prompt with live gauges", async () => {
    await pressButton("Start demo");
    expect(getAccessibilityValue("RPM")).toMatch(/^5\d{3} RPM$/);
  });
});
