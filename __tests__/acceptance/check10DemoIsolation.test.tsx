import { screen, within } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import { advanceTime, swipeLeft, swipeRight } from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { PAGE_NAMES } from "@/hooks/usePager";

/** Visits each page, starting and ending on Settings. */
async function findPagesWithWatermark() {
  const pages = [];
  await swipeRight(2);
  for (const page of PAGE_NAMES) {
    if (within(screen.getByTestId(`${page}-page`)).queryByTestId("demo-watermark")) {
      pages.push(page);
    }
    await swipeLeft();
  }
  return pages;
}

async function toggleDemo() {
  await pressControl("switch", "Demo mode");
  await advanceTime(2000);
}

describe.each([
  ["no profile", []],
  [
    "a profile without limits or tanks",
    [createSampleAircraft({ limits: null, tankCapacities: {} })],
  ],
  ["a complete profile", [createSampleAircraft()]],
])("acceptance check 10, with %s", (_description, aircraftList) => {
  function renderParked() {
    return renderSettings({ storedData: { aircraftList }, flight: { groundSpeedKt: 0 } });
  }

  test("turning the demo on shows the watermark on every page", async () => {
    await renderParked();

    await toggleDemo();

    expect(await findPagesWithWatermark()).toEqual(PAGE_NAMES);
  });

  test("turning the demo off removes the watermark from every page", async () => {
    await renderParked();
    await toggleDemo();

    await toggleDemo();

    expect(await findPagesWithWatermark()).toEqual([]);
  });

  test("the demo changes only demoMode in storage", async () => {
    const app = await renderParked();
    const initialEntries = new Map(app.storage.entries);

    await toggleDemo();
    await toggleDemo();

    expect(app.storage.writtenKeys).toEqual(["settings", "settings"]);
    expect(app.storage.entries).toEqual(initialEntries);
  });
});
