import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  renderApp,
  swipeLeft,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { createMemoryStorage } from "@/dev/memoryStorage";
import {
  createFlightLogEntries,
  createSampleFlight,
  createSampleFlights,
  createUnloggedFlightEntries,
} from "@/dev/sampleFlights";
import { createStorageEntries } from "@/dev/storedData";
import { MAX_FLIGHT_COUNT } from "@/domain/flightLog/flightLogRecords";

const PAGE_KEY = "flights:kitfox:2026";
/** Eleven flights of 12.4 h in total; the newest lasted 1:24 and the one before it 1:06. */
const LOG_ENTRIES = createFlightLogEntries(createSampleFlights(11), { goalHours: 40 });

async function renderSettings({
  rawEntries = LOG_ENTRIES,
  settings,
  shouldReject,
  ...options
} = {}) {
  const storage = createMemoryStorage(createStorageEntries({ rawEntries, settings }));
  storage.shouldReject = shouldReject ?? storage.shouldReject;
  const app = await renderApp({ storage, flight: { groundSpeedKt: 0 }, ...options });
  await swipeLeft(2);
  return app;
}

async function renderLog(options) {
  const app = await renderSettings(options);
  await pressButton("Flights");
  return app;
}

async function saveInputs(textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    await fireEvent.changeText(screen.getByLabelText(name), text);
  }
  await pressButton("Save");
  await advanceTime(0);
}

test("the aircraft's card shows the number of flights and the total", async () => {
  await renderSettings();
  expect(screen.getByText("11 flights · 12.4 h")).toBeOnTheScreen();
});

test("the dialog that deletes an aircraft shows its flight count", async () => {
  await renderSettings();
  await pressButton("Options for Kitfox S7");
  await pressButton("Delete");
  expect(screen.getByText(/^Its 11 flights, /)).toBeOnTheScreen();
});

test("the log opens on the newest flight", async () => {
  await renderLog();
  const labels = ["Duration", "Highest GPS alt", "Highest GS", "Fuel used est", "G range"];
  expect(labels.map((label) => getAccessibilityValue(label))).toEqual([
    "1:24",
    "5520 ft",
    "112 kt",
    "25 L",
    "+0.4 to +2.1",
  ]);
});

test("the values follow the selected units", async () => {
  await renderLog({ settings: { speedUnit: "mph", volumeUnit: "usGallon" } });
  expect([getAccessibilityValue("Highest GS"), getAccessibilityValue("Fuel used est")]).toEqual([
    "129 MPH",
    "6.7 US gal",
  ]);
});

test("a tap on a row shows that flight, with the total after it on a tablet", async () => {
  await renderLog({ windowSize: TABLET_SIZE });
  await fireEvent.press(screen.getByRole("radio", { name: /^Flight 10,/ }));
  expect([
    getAccessibilityValue("Duration"),
    getAccessibilityValue("Total after this flight"),
  ]).toEqual(["1:06", "11.0 h"]);
});

test("an empty log shows its empty state and no export button", async () => {
  await renderLog({ rawEntries: {} });
  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export" })).toBeNull();
});

test("a flight with an unobserved landing has a note", async () => {
  const flight = createSampleFlight(0, { isLandingObserved: false });
  await renderLog({ rawEntries: createFlightLogEntries([flight]) });
  expect(screen.getByText(/^Landing not seen/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Landing")).toBeNull();
});

test("prior hours count towards the goal", async () => {
  await renderLog();
  await pressButton("Goal");
  await saveInputs({ "Hours flown before KitGlass": "10,5" });
  expect(getAccessibilityValue("Test phase")).toBe("17.1 h to go");
  expect(screen.getByRole("heading", { name: "Flights" })).toBeOnTheScreen();
});

test("without a goal there is no progress bar", async () => {
  await renderLog();
  await pressButton("Goal");
  await saveInputs({ "Test-phase goal": "" });
  expect(screen.queryByLabelText("Test phase")).toBeNull();
});

test("a corrected duration is shown with the recorded one", async () => {
  await renderLog();
  await pressButton("Correct duration");
  await saveInputs({ Minutes: "30" });
  expect(getAccessibilityValue("Duration")).toBe("1:30");
  expect(screen.getByText("Corrected from 1:24")).toBeOnTheScreen();
});

test("a rejected correction keeps the editor open with its text", async () => {
  await renderLog({ shouldReject: (operation) => operation === "set" });
  await pressButton("Correct duration");
  await saveInputs({ Minutes: "30" });
  expect(screen.getByText("Could not save the duration. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("30");
});

test.each([
  ["Delete", "29.0 h to go"],
  ["Cancel", "27.6 h to go"],
])("%s in the dialog that deletes a flight leaves %s", async (buttonName, expectedText) => {
  await renderLog();
  await pressButton("Delete flight");
  await pressButton(buttonName);
  expect(getAccessibilityValue("Test phase")).toBe(expectedText);
});

test("Export shares one row per flight", async () => {
  const { shareCsvFile } = await renderLog();
  await pressButton("Export");
  const [[fileName, text]] = shareCsvFile.mock.calls;
  expect(fileName).toBe("KitGlass flights N912KF.csv");
  expect(text.match(/Kitfox S7/g)).toHaveLength(11);
});

test("a failed export shows a toast", async () => {
  await renderLog({ shareCsvFile: () => Promise.reject(new Error("Injected failure")) });
  await pressButton("Export");
  expect(screen.getByText("Could not export the flights. Try again.")).toBeOnTheScreen();
});

test("an unread log is shown as unread until Try again succeeds", async () => {
  const { storage } = await renderLog({ shouldReject: (_operation, key) => key === PAGE_KEY });
  expect(screen.getByText("Could not read the flights")).toBeOnTheScreen();
  storage.shouldReject = () => false;
  await pressButton("Try again");
  expect(getAccessibilityValue("Duration")).toBe("1:24");
});

test("a flight that could not be logged is shown as waiting", async () => {
  await renderLog({
    rawEntries: createUnloggedFlightEntries([createSampleFlight(0)]),
    shouldReject: (operation) => operation === "set",
  });
  expect(screen.getByText("1 flight not logged yet")).toBeOnTheScreen();
});

test("damaged flights are named by their year", async () => {
  await renderLog({ rawEntries: { ...LOG_ENTRIES, [PAGE_KEY]: "{" } });
  expect(screen.getByText("The flights of 2026 are damaged")).toBeOnTheScreen();
});

describe("a full log", () => {
  beforeEach(() =>
    renderLog({ rawEntries: createFlightLogEntries(createSampleFlights(MAX_FLIGHT_COUNT, 1)) })
  );

  test("states the limit", () => {
    expect(screen.getByText(/^It holds 5,000 flights/)).toBeOnTheScreen();
  });

  test("renders only the first rows", () => {
    expect(screen.getAllByRole("radio").length).toBeLessThan(60);
  });
});
