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

test.each([
  ["no profile", []],
  [
    "a profile without limits or tanks",
    [createSampleAircraft({ limits: null, tankCapacities: {} })],
  ],
  ["a complete profile", [createSampleAircraft()]],
])(
  "acceptance check 10: the demo toggles its watermark and leaves storage unchanged, with %s",
  async (_description, aircraftList) => {
    const app = await renderSettings({ storedData: { aircraftList } });
    const initialEntries = new Map(app.storage.entries);

    await pressControl("switch", "Demo mode");
    await advanceTime(2000);
    expect(await findPagesWithWatermark()).toEqual(PAGE_NAMES);

    await pressControl("switch", "Demo mode");
    expect(await findPagesWithWatermark()).toEqual([]);
    expect(app.storage.writtenKeys).toEqual(["settings", "settings"]);
    expect(app.storage.entries).toEqual(initialEntries);
  }
);
