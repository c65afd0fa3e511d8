import { fireEvent, screen, within } from "@testing-library/react-native";
import { renderFuelPage, TIME_LABEL } from "@/__tests__/components/fuel/renderFuel";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  swipeLeft,
  swipeRight,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createFuelEntries } from "@/dev/sampleFuel";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { systemClock } from "@/utils/systemClock";
import { MS_PER_MINUTE } from "@/utils/units";

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

describe("before fuel is set", () => {
  test("no time and no level is shown", async () => {
    await renderFuelPage({ fuel: null });

    expect(screen.queryByLabelText(TIME_LABEL)).toBeNull();
    expect(getAccessibilityValue("Left tank estimate")).toBe("not set");
  });

  test.each([
    ["no tanks", {}, "Add tanks"],
    ["a tank without a capacity", { Left: 40, Right: null }, "Set capacity"],
  ])("an aircraft with %s gets a link to the tanks editor", async (_, tankCapacities, label) => {
    await renderFuelPage({ fuel: null, aircraft: { tankCapacities } });
    expect(queryButton("Set fuel")).toBeNull();

    await pressButton(label);

    expect(screen.getByLabelText("Tank 1 capacity")).toBeOnTheScreen();
  });
});

describe("with an estimate", () => {
  test("the time, the total, the time on the tank and each tank are shown", async () => {
    await renderFuelPage({ fuel: { levelsL: [26, 31], timeOnTankMs: 20 * MS_PER_MINUTE } });

    expect(
      [
        TIME_LABEL,
        "Estimated total fuel",
        "Time on this tank",
        "Left tank estimate",
        "Switch to Right",
      ].map(getAccessibilityValue)
    ).toEqual(["2:40 to reserve", "57 L", "20 min", "26 L, 65%, feeding", "31 L, 77%"]);
  });

  test("the values follow the volume unit", async () => {
    await renderFuelPage({ settings: { volumeUnit: "usGallon" } });

    expect(["Estimated total fuel", "Burn rate"].map(getAccessibilityValue)).toEqual([
      "19.0 gal",
      "4.8 gal/h",
    ]);
  });

  test("one tap switches the tank", async () => {
    await renderFuelPage();

    await pressButton("Switch to Right");

    expect(getAccessibilityValue("Right tank estimate")).toBe("40 L, 100%, feeding");
  });

  test("Undo restores the previous tank", async () => {
    await renderFuelPage();
    await pressButton("Switch to Right");

    await pressButton("Undo");

    expect(getAccessibilityValue("Left tank estimate")).toBe("32 L, 80%, feeding");
  });

  test("tanks that feed together offer no switch", async () => {
    await renderFuelPage({ fuel: { feedingTankId: null } });

    expect(queryButton(/^Switch to/)).toBeNull();
  });

  test("an empty feeding tank prompts for a tank, from which the excess is subtracted", async () => {
    await renderFuelPage({ fuel: { levelsL: [0, 31], excessL: 2 } });
    expect(screen.getByText("Which tank feeds?")).toBeOnTheScreen();
    expect(getAccessibilityValue("Switch to Right")).toBe("unknown");

    await pressButton("Switch to Right");

    expect(getAccessibilityValue("Right tank estimate")).toBe("29 L, 72%, feeding");
  });

  test("nothing renders while the displayed values stay the same", async () => {
    const app = await renderFuelPage();
    await advanceTime(2000);
    app.onCommit.mockClear();

    await advanceTime(5000);

    expect(app.onCommit).not.toHaveBeenCalled();
  });
});

describe("while unconfirmed", () => {
  beforeEach(() => renderFuelPage({ fuel: { unconfirmedReason: "longStop" } }));

  test("the reason replaces the time", () => {
    expect(screen.getByText(/12 hours on the ground/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(TIME_LABEL)).toBeNull();
  });

  test("Confirm restores the time", async () => {
    await pressButton("Confirm");

    expect(getAccessibilityValue(TIME_LABEL)).toBe("3:30 to reserve");
  });
});

test("Try again shows an unread estimate, unconfirmed", async () => {
  const storage = createMemoryStorage(
    createStorageEntries({ rawEntries: createFuelEntries(createSampleAircraft()) })
  );
  storage.shouldReject = (_, key) => key === "fuel:kitfox";
  await renderFuelPage({ storage });
  storage.shouldReject = () => false;

  await pressButton("Try again");

  expect(getAccessibilityValue("Left tank estimate")).toBe("32 L, 80%, feeding, unconfirmed");
});

test("the time is grey while no fix could start the count", async () => {
  await renderFuelPage({ flight: NO_FIX_FIELDS });

  expect(within(screen.getByLabelText(TIME_LABEL)).getByText("3:30")).toHaveStyle({
    color: PALETTES.dark.staleText,
  });
});

describe("with engine data that has no tank levels", () => {
  async function openEstimateScreen() {
    const engineModuleSource = createScriptedEngineSource(systemClock, () => ({ tankLevels: [] }));
    await renderFuelPage({ settings: { sensorSource: "module" }, engineModuleSource });
    await pressButton("Open the fuel estimate");
    return engineModuleSource;
  }

  test("the fuel card opens the estimate, where a tap switches the tank", async () => {
    await openEstimateScreen();

    await pressButton("Switch to Right");

    expect(getAccessibilityValue("Right tank estimate")).toBe("40 L, 100%, feeding");
  });

  test("the estimate closes when measured levels arrive", async () => {
    const engineModuleSource = await openEstimateScreen();

    engineModuleSource.script = () => ({});
    await advanceTime(1000);

    expect(getAccessibilityValue("Page")).toBe("Engine panel");
  });
});

test("the page names the aircraft that took off after another has been selected", async () => {
  const kitfox = createSampleAircraft();
  const zenith = createSampleAircraft({ id: "zenith", name: "Zenith" });
  const app = await renderFuelPage({
    storedData: { aircraftList: [kitfox, zenith], rawEntries: createFuelEntries(kitfox) },
  });
  app.flightSource.script = () => ({});
  await advanceTime(7000);
  await swipeLeft();

  await fireEvent.press(screen.getByRole("radio", { name: /^Zenith/ }));
  await swipeRight();

  expect(screen.getByText("Fuel of this flight's Kitfox S7")).toBeOnTheScreen();
});
