import { screen } from "@testing-library/react-native";
import { countGaugePixels, renderEnginePanel } from "@/__tests__/components/engine/renderEngine";
import { getSpokenValue } from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { ROTAX_LIMITS } from "@/dev/sampleAircraft";

const { cautionText, normalBand, warningBand, warningFill } = PALETTES.dark;

function getAllSpokenValues() {
  return Object.fromEntries(
    screen.getAllByRole("img").map(({ props }) => [props["aria-label"], props["aria-valuetext"]])
  );
}

test("every gauge has a spoken value", async () => {
  await renderEnginePanel({ aircraft: { cylinderCount: 2 } });
  expect(getAllSpokenValues()).toEqual({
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
  expect(getAllSpokenValues()).toEqual({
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
  expect(getSpokenValue("Oil temperature")).toBe("116 °C, high caution");
  expect(countGaugePixels("Oil temperature", cautionText)).toBeGreaterThan(bandPixelCount + 300);
  expect(countGaugePixels("Oil temperature", warningFill)).toBe(0);
});

test("only the value beyond its limit gets the red fill", async () => {
  await renderEnginePanel({ readings: { oilPress: 8 } });
  expect(getSpokenValue("Oil pressure")).toBe("8 psi, low warning");
  expect(countGaugePixels("Oil pressure", warningFill)).toBeGreaterThan(500);
  expect(countGaugePixels("RPM", warningFill)).toBe(0);
});

test("a missing tank level empties its bar and withholds the total and the endurance", async () => {
  await renderEnginePanel({ readings: { tankLevels: [31.2, null] } });
  expect(countGaugePixels("Right tank", normalBand)).toBe(0);
  expect(getAllSpokenValues()).toMatchObject({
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
