import { screen } from "@testing-library/react-native";
import { fillFields, TANKS_URL, typeText } from "@/__tests__/components/forms/editorActions";
import {
  pressButton,
  readStoredValue,
  relaunchApp,
  renderApp,
} from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";

function openTanksEditor(tankCapacities, settings = {}) {
  return renderApp({
    storedData: { aircraftList: [createSampleAircraft({ tankCapacities })], settings },
    initialUrl: TANKS_URL,
  });
}

async function saveAndReadTanks(app) {
  await pressButton("Save");
  return readStoredValue(app, "tanks:kitfox");
}

test('stores the capacity "37,5" as 37.5 L', async () => {
  const app = await openTanksEditor({});

  await fillFields({ "Tank 1 name": "Main", "Tank 1 capacity": "37,5" });

  expect(await saveAndReadTanks(app)).toMatchObject([{ name: "Main", capacity: 37.5, order: 0 }]);
});

test("adds a tank without a capacity on the next channel", async () => {
  const app = await openTanksEditor({ Main: 60 });

  await pressButton("Add tank");
  await fillFields({ "Tank 2 name": "Header" });

  expect(screen.getByLabelText("Sensor channel 2")).toBeOnTheScreen();
  expect((await saveAndReadTanks(app))[1]).toMatchObject({
    name: "Header",
    capacity: null,
    order: 1,
  });
});

test("keeps the id of a renamed tank", async () => {
  const app = await openTanksEditor({ Main: 60 });

  await fillFields({ "Tank 1 name": "Fuselage" });

  expect(await saveAndReadTanks(app)).toMatchObject([{ id: "kitfox-tank-0", name: "Fuselage" }]);
});

test.each(["Move tank 1 down", "Move tank 2 up"])(
  "%j swaps two tanks with their edits",
  async (buttonName) => {
    const app = await openTanksEditor({ Main: 60, Header: 9 });
    await fillFields({ "Tank 2 capacity": "11" });

    await pressButton(buttonName);

    expect(await saveAndReadTanks(app)).toMatchObject([
      { id: "kitfox-tank-1", name: "Header", capacity: 11, order: 0 },
      { id: "kitfox-tank-0", name: "Main", capacity: 60, order: 1 },
    ]);
  }
);

test("moves an error with its tank", async () => {
  await openTanksEditor({ Main: 60, Header: 9 });
  await fillFields({ "Tank 2 capacity": "0" });

  await pressButton("Move tank 2 up");

  expect(screen.getByRole("alert")).toHaveTextContent("Tank 1 capacity must be above 0 L.");
});

test("renumbers the tanks after a deleted one", async () => {
  const app = await openTanksEditor({ Left: 40, Header: 9, Right: 41 });

  await pressButton("Delete tank 2");

  expect(await saveAndReadTanks(app)).toMatchObject([
    { name: "Left", capacity: 40, order: 0 },
    { name: "Right", capacity: 41, order: 1 },
  ]);
});

test("requires a confirmation to discard a changed order", async () => {
  await openTanksEditor({ Main: 60, Header: 9 });
  await pressButton("Move tank 2 up");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("disables the deletion of the only tank", async () => {
  await openTanksEditor({ Main: 60 });

  expect(screen.getByRole("button", { name: "Delete tank 1" })).toBeDisabled();
});

test("hides Add tank at MAX_TANK_COUNT", async () => {
  await openTanksEditor({ Left: 40, Right: 40, Header: 9 });

  await pressButton("Add tank");

  expect(screen.queryByRole("button", { name: "Add tank" })).toBeNull();
});

test("totals the capacities while typing", async () => {
  await openTanksEditor({ Main: 60, Header: null });

  await typeText("Tank 2 capacity", "9,5");

  expect(screen.getByText("Usable fuel · 69.5 L in total")).toBeOnTheScreen();
});

test("shows no total while a capacity is blank", async () => {
  await openTanksEditor({ Main: 60, Header: null });

  expect(screen.getByText(/^Usable fuel/)).toHaveTextContent("Usable fuel");
});

test("reads typed US gallons back as typed after a relaunch", async () => {
  const app = await openTanksEditor({ Main: 60 }, { volumeUnit: "usGallon" });
  await fillFields({ "Tank 1 capacity": "13.5" });
  await pressButton("Save");

  await relaunchApp(app, { initialUrl: TANKS_URL });

  expect(screen.getByLabelText("Tank 1 capacity")).toHaveDisplayValue("13.5");
});
