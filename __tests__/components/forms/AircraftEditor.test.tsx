import { screen } from "@testing-library/react-native";
import {
  AIRCRAFT_URL,
  fillFields,
  NEW_AIRCRAFT_URL,
  typeText,
  VALID_AIRCRAFT_TEXTS,
} from "@/__tests__/components/forms/editorActions";
import {
  pressButton,
  readStoredValue,
  relaunchApp,
  renderApp,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";

test("stores a new aircraft without limits or tanks", async () => {
  const app = await renderApp({ initialUrl: NEW_AIRCRAFT_URL });

  await fillFields({ ...VALID_AIRCRAFT_TEXTS, Registration: "ZU-TAF" });
  await pressButton("More cylinders");
  await pressButton("Save");

  expect(readStoredValue(app, "profiles")[1]).toMatchObject({
    name: "Sling 2",
    registration: "ZU-TAF",
    cylinderCount: 5,
    vs0: 40,
    vs1: 45,
    vfe: 85,
    vno: 110,
    vne: 135,
  });
  expect(app.storage.writtenKeys).toEqual(["profiles"]);
});

test.each([
  [1, "Fewer cylinders"],
  [8, "More cylinders"],
])("at a cylinder count of %d, disables %j", async (cylinderCount, name) => {
  await renderApp({
    storedData: { aircraftList: [createSampleAircraft({ cylinderCount })] },
    initialUrl: AIRCRAFT_URL,
  });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

describe("with MPH selected", () => {
  const options = { storedData: { settings: { speedUnit: "mph" } }, initialUrl: AIRCRAFT_URL };

  test("a rename leaves the stored knots unchanged", async () => {
    const app = await renderApp(options);

    await fillFields({ Name: "Kitfox STi" });
    await pressButton("Save");

    expect(readStoredValue(app, "profiles")).toMatchObject([
      { id: "kitfox", name: "Kitfox STi", vs0: 40, vs1: 45, vfe: 70, vno: 100, vne: 120 },
    ]);
  });

  test("a typed speed reads back as typed after a relaunch", async () => {
    const app = await renderApp(options);
    await fillFields({ Vne: "140" });
    await pressButton("Save");

    await relaunchApp(app, { initialUrl: AIRCRAFT_URL });

    expect(screen.getByLabelText("Vne")).toHaveDisplayValue("140");
  });
});

describe("the preview", () => {
  test("follows each keystroke", async () => {
    await renderApp({ initialUrl: AIRCRAFT_URL, windowSize: TABLET_SIZE });

    await typeText("Vno", "105");

    expect(screen.getByText("45–105 kt")).toBeOnTheScreen();
    expect(screen.getByText("105–120 kt")).toBeOnTheScreen();
  });

  test("omits the bands of an invalid speed", async () => {
    await renderApp({ initialUrl: AIRCRAFT_URL, windowSize: TABLET_SIZE });

    await typeText("Vno", "130");

    expect(screen.getByText(/\d–\d/)).toHaveTextContent("40–70 kt");
  });
});
