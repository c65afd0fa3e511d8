import { screen } from "@testing-library/react-native";
import { fillFields, LIMITS_URL, typeText } from "@/__tests__/components/forms/editorActions";
import { pressButton, readStoredValue, renderApp } from "@/__tests__/support/renderApp";
import { createSampleAircraft, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { ROTAX_LIMIT_TEXTS } from "@/dev/sampleLimitTexts";

const CONVERTED_UNITS = { temperatureUnit: "fahrenheit", pressureUnit: "bar" };

test("stores each typed limit under its own key", async () => {
  const app = await renderApp({
    storedData: { aircraftList: [createSampleAircraft({ limits: null })] },
    initialUrl: LIMITS_URL,
  });

  await fillFields(ROTAX_LIMIT_TEXTS);
  await pressButton("Save");

  expect(readStoredValue(app, "limits:kitfox")).toEqual({ ...ROTAX_LIMITS, profileId: "kitfox" });
});

test('stores the redline "5,800" as 5800 RPM', async () => {
  const aircraft = createSampleAircraft({ limits: { ...ROTAX_LIMITS, rpmRedline: 5500 } });
  const app = await renderApp({ storedData: { aircraftList: [aircraft] }, initialUrl: LIMITS_URL });

  await fillFields({ "RPM redline": "5,800" });
  await pressButton("Save");

  expect(readStoredValue(app, "limits:kitfox").rpmRedline).toBe(5800);
});

test("stores limits typed in °F and bar as °C and psi", async () => {
  const app = await renderApp({
    storedData: { settings: CONVERTED_UNITS },
    initialUrl: LIMITS_URL,
  });

  await fillFields({ "Oil temperature maximum": "284", "Oil pressure minimum": "0,8" });
  await pressButton("Save");

  expect(readStoredValue(app, "limits:kitfox")).toEqual({
    ...ROTAX_LIMITS,
    profileId: "kitfox",
    oilTempMax: 140,
    oilPressMin: expect.closeTo(11.603, 3),
  });
});

test("names the selected unit in each input", async () => {
  await renderApp({ storedData: { settings: CONVERTED_UNITS }, initialUrl: LIMITS_URL });

  expect(screen.getAllByHintText("°F")).toHaveLength(7);
  expect(screen.getAllByHintText("bar")).toHaveLength(4);
});

test("formats an error in the selected unit", async () => {
  await renderApp({ storedData: { settings: CONVERTED_UNITS }, initialUrl: LIMITS_URL });

  await fillFields({ "Oil temperature maximum": "130" });

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Oil temperature maximum must be above Green high (230 °F)."
  );
});

test("labels the band preview in the selected unit while typing", async () => {
  await renderApp({ storedData: { settings: CONVERTED_UNITS }, initialUrl: LIMITS_URL });

  await typeText("Oil pressure green high", "4,5");

  expect(
    screen.getByTestId("band-label-oilPressGreenHi", { includeHiddenElements: true })
  ).toHaveTextContent("4.5");
});
