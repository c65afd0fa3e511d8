import { screen } from "@testing-library/react-native";
import { renderFuelPage } from "@/__tests__/components/fuel/renderFuel";
import { advanceTime, getAccessibilityValue, pressButton } from "@/__tests__/support/renderApp";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

describe("the banner", () => {
  test("shows No engine data, with a dash on each gauge", async () => {
    await renderFuelPage();

    expect(screen.getByText("No engine data")).toBeOnTheScreen();
    expect(screen.getAllByText("—")).toHaveLength(7);
    expect(getAccessibilityValue("RPM")).toBe("no data");
  });

  test("opens Sensor source", async () => {
    await renderFuelPage();

    await pressButton("Sensor source");

    expect(screen.getByRole("heading", { name: "Sensor source" })).toBeOnTheScreen();
  });

  test("shows Coming soon with the external module selected", async () => {
    await renderFuelPage({ settings: { sensorSource: "module" } });

    expect(screen.getByText("Coming soon")).toBeOnTheScreen();
  });

  test("links to missing limits", async () => {
    await renderFuelPage({ aircraft: { limits: null } });

    await pressButton("Set limits");

    expect(screen.getByLabelText("RPM redline")).toBeOnTheScreen();
  });

  test("starts the demo while parked", async () => {
    await renderFuelPage();

    await pressButton("Start demo");

    expect(screen.getByTestId("demo-watermark")).toBeOnTheScreen();
  });

  test.each([21, 90])("does not offer the demo at %d kt", async (groundSpeedKt) => {
    await renderFuelPage({ flight: { groundSpeedKt } });

    expect(queryButton("Start demo")).toBeNull();
  });

  test("keeps a warning that was active when the data was lost", async () => {
    await renderFuelPage({
      settings: { sensorSource: "module" },
      engineModuleSource: createScriptedEngineSource(systemClock, (elapsedMs) =>
        elapsedMs < 1000 ? { oilPress: 8 } : null
      ),
    });

    await advanceTime(4000);

    expect(screen.getByRole("alert")).toHaveTextContent(/^OIL PRESS LOW/);
    expect(getAccessibilityValue("Oil pressure")).toBe("no data, low warning");
  });

  test("does not show the estimate's own warning as a lost measurement", async () => {
    await renderFuelPage({ fuel: { levelsL: [3, 40] } });

    expect(screen.queryByText("when data was lost")).toBeNull();
  });
});
