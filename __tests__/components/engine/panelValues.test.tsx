import { screen } from "@testing-library/react-native";
import { countGaugePixels, renderEnginePanel } from "@/__tests__/components/engine/renderEngine";
import { advanceTime, getAccessibilityValue } from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";

const { cautionBand, cautionText, normalBand, warningBand, warningFill } = PALETTES.dark;

function getAllAccessibilityValues() {
  return Object.fromEntries(
    screen.getAllByRole("img").map(({ props }) => [props["aria-label"], props["aria-valuetext"]])
  );
}

test("every gauge has an accessibility value", async () => {
  await renderEnginePanel({ aircraft: { cylinderCount: 2 } });
  expect(getAllAccessibilityValues()).toEqual({
    RPM: "5040 RPM",
    "Oil pressure": "52 psi",
    "Oil temperature": "98 °C",
    "Coolant temperature": "92 °C",
    "Exhaust gas temperature": "cylinder 1: 772 °C; cylinder 2: 791 °C, hottest",
    "Cylinder head temperature": "cylinder 1: 97 °C; cylinder 2: 102 °C, hottest",
    "Fuel flow": "18.4 L/h",
    "Left tank": "78%, 31.2 L",
    "Right tank": "64%, 25.6 L",
    "Total fuel": "56.8 L",
    Endurance: "3:05 hours",
  });
});

test("every gauge follows the selected units", async () => {
  await renderEnginePanel({
    aircraft: { cylinderCount: 1, tankCapacities: { Main: 40 } },
    settings: { temperatureUnit: "fahrenheit", pressureUnit: "bar", volumeUnit: "usGallon" },
  });
  expect(getAllAccessibilityValues()).toEqual({
    RPM: "5040 RPM",
    "Oil pressure": "3.6 bar",
    "Oil temperature": "208 °F",
    "Coolant temperature": "198 °F",
    "Exhaust gas temperature": "1422 °F",
    "Cylinder head temperature": "207 °F",
    "Fuel flow": "4.9 US gal/h",
    "Main tank": "78%, 8.2 gal",
    "Total fuel": "8.2 gal",
    Endurance: "1:41 hours",
  });
});

test("a tank name in any script is shown as typed", async () => {
  await renderEnginePanel({ aircraft: { tankCapacities: { 左タンク: 40 } } });
  expect(screen.getByText("左タンク")).toBeOnTheScreen();
});

test("a value outside its green band turns yellow", async () => {
  const app = await renderEnginePanel();
  const bandPixelCount = countGaugePixels("Oil temperature", cautionText);
  await app.emitReadings({ oilTemp: 116 });
  expect(getAccessibilityValue("Oil temperature")).toBe("116 °C, high caution");
  expect(countGaugePixels("Oil temperature", cautionText)).toBeGreaterThan(bandPixelCount + 300);
  expect(countGaugePixels("Oil temperature", warningFill)).toBe(0);
});

test("only the value beyond its limit gets the red fill", async () => {
  await renderEnginePanel({ readings: { oilPress: 8 } });
  expect(getAccessibilityValue("Oil pressure")).toBe("8 psi, low warning");
  expect(countGaugePixels("Oil pressure", warningFill)).toBeGreaterThan(500);
  expect(countGaugePixels("RPM", warningFill)).toBe(0);
});

test("a missing tank level empties its bar and withholds the total and the endurance", async () => {
  await renderEnginePanel({ readings: { tankLevels: [31.2, null] } });
  expect(countGaugePixels("Right tank", normalBand)).toBe(0);
  expect(getAllAccessibilityValues()).toMatchObject({
    "Left tank": "78%, 31.2 L",
    "Right tank": "no data",
    "Total fuel": "no data",
    Endurance: "no data",
  });
});

test("a blank maximum gives a gauge without green or red", async () => {
  await renderEnginePanel({ aircraft: { limits: { ...ROTAX_LIMITS, egtMax: null } } });
  expect(countGaugePixels("Exhaust gas temperature", normalBand)).toBe(0);
  expect(countGaugePixels("Exhaust gas temperature", warningBand)).toBe(0);
  expect(countGaugePixels("Cylinder head temperature", normalBand)).toBeGreaterThan(0);
});

test("an engine inside its green bands shows no caution colour", async () => {
  await renderEnginePanel();
  expect(countGaugePixels("Oil pressure", cautionBand)).toBe(0);
  expect(countGaugePixels("Oil temperature", cautionBand)).toBe(0);
});

test("the green band is dimmed while the value is outside it", async () => {
  await renderEnginePanel({ readings: { oilTemp: 116 } });
  expect(countGaugePixels("Oil temperature", normalBand)).toBe(0);
  expect(countGaugePixels("Oil pressure", normalBand)).toBeGreaterThan(50);
});

describe("the coolant dial of an engine without a coolant limit", () => {
  const airCooledEngine = { aircraft: { limits: LYCOMING_LIMITS }, readings: { coolant: null } };

  test("is absent without a reading", async () => {
    await renderEnginePanel(airCooledEngine);
    expect(screen.queryByLabelText("Coolant temperature")).toBeNull();
  });

  test("appears with the first reading", async () => {
    const app = await renderEnginePanel(airCooledEngine);
    await app.emitReadings({ coolant: 80 });
    await advanceTime(1000);
    expect(getAccessibilityValue("Coolant temperature")).toBe("80 °C");
  });

  test("remains when the reading drops out", async () => {
    const app = await renderEnginePanel({ ...airCooledEngine, readings: { coolant: 80 } });
    await app.emitReadings({ coolant: null });
    expect(getAccessibilityValue("Coolant temperature")).toBe("no data");
  });
});

test("the coolant dial of an engine with a coolant limit is shown without a reading", async () => {
  await renderEnginePanel({ readings: { coolant: null } });
  expect(getAccessibilityValue("Coolant temperature")).toBe("no data");
});

describe("the demo", () => {
  test("shows a note that it uses default limits", async () => {
    await renderEnginePanel({ aircraft: { limits: null }, settings: { demoMode: true } });
    expect(screen.getByText("Demo limits, not your aircraft’s")).toBeOnTheScreen();
  });

  test("shows no defaults note for a complete aircraft", async () => {
    await renderEnginePanel({ settings: { demoMode: true } });
    expect(screen.queryByText(/not your aircraft’s/)).toBeNull();
  });
});
