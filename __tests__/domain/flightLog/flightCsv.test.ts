import { parse } from "csv-parse/sync";
import { assert, property, string } from "fast-check";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createSampleFlight, createSampleFlights } from "@/dev/sampleFlights";
import { formatCsvFileName, formatFlightsCsv } from "@/domain/flightLog/flightCsv";

const LOCAL_TAKEOFF_EPOCH_MS = new Date(2026, 9, 17, 9, 42).getTime();

function formatCsv({
  flights = [createSampleFlight(0)],
  units = DEFAULT_SETTINGS,
  ...fields
} = {}) {
  return formatFlightsCsv(createSampleAircraft(fields).profile, flights, units);
}

/** Parses with a library other than the one that wrote the file. */
function parseRows(options) {
  return parse(formatCsv(options), { bom: true, columns: true });
}

test("a flight has one value per column", () => {
  const flight = createSampleFlight(0, { takeoffEpochMs: LOCAL_TAKEOFF_EPOCH_MS });
  expect(parseRows({ flights: [flight] })).toEqual([
    {
      Aircraft: "Kitfox S7",
      Registration: "N912KF",
      Flight: "1",
      "Date (local)": "2026-10-17",
      "Take-off (local)": "09:42",
      "Landing (local)": "11:06",
      "Take-off (UTC)": expect.stringMatching(/^2026-10-1\d \d\d:\d\d$/),
      "Duration (min)": "84",
      "Duration (h)": "1.4",
      "Highest GPS altitude (ft)": "5520",
      "Highest groundspeed (kt)": "112",
      "Lowest G": "0.4",
      "Highest G": "2.1",
      "Fuel used, estimated (L)": "25.2",
      Notes: "",
    },
  ]);
});

test("the oldest flight is the first row", () => {
  const rows = parseRows({ flights: createSampleFlights(2) });
  expect(rows.map((row) => row["Take-off (UTC)"])).toEqual([
    "2026-10-10 11:59",
    "2026-10-17 09:42",
  ]);
});

test("speed and fuel are in the selected units, which the headings name", () => {
  expect(parseRows({ units: { speedUnit: "mph", volumeUnit: "usGallon" } })[0]).toMatchObject({
    "Highest groundspeed (MPH)": "129",
    "Fuel used, estimated (US gal)": "6.7",
  });
});

test("an unknown value is an empty cell, not zero", () => {
  const [row] = parseRows({ flights: [createSampleFlight(0, { fuelUsedL: null })] });
  expect(row["Fuel used, estimated (L)"]).toBe("");
});

test("a negative G remains a number", () => {
  const [row] = parseRows({ flights: [createSampleFlight(0, { minLoadFactorG: -1.2 })] });
  expect(row["Lowest G"]).toBe("-1.2");
});

test("a corrected flight has its corrected duration and a note", () => {
  const flight = createSampleFlight(0, { isLandingObserved: false, correctedDurationMin: 95 });
  expect(parseRows({ flights: [flight] })[0]).toMatchObject({
    "Duration (min)": "95",
    Notes: "Landing not seen. Corrected from 1:24",
  });
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "=1+\n1"])("the name %j stays text", (name) => {
  expect(parseRows({ name, registration: name })[0]).toMatchObject({
    Aircraft: `'${name}`,
    Registration: `'${name}`,
  });
});

test("a name with a semicolon is quoted", () => {
  expect(formatCsv({ name: "Cub;=1+1" })).toContain('"Cub;=1+1"');
});

test("any name reads back, at most with a leading apostrophe", () => {
  assert(
    property(string({ unit: "grapheme", minLength: 1, maxLength: 40 }), (name) => {
      expect([name, `'${name}`]).toContain(parseRows({ name })[0].Aircraft);
    }),
    { seed: 912 }
  );
});

test("the file starts with the UTF-8 byte order mark", () => {
  expect([...Buffer.from(formatCsv()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  [{}, "KitGlass flights N912KF.csv"],
  [{ registration: null, name: "../RV-7: “Zoë”" }, "KitGlass flights RV-7 Zo.csv"],
  [{ registration: null, name: "飛行機" }, "KitGlass flights.csv"],
])("the file of %j is named %s", (fields, expectedName) => {
  expect(formatCsvFileName(createSampleAircraft(fields).profile)).toBe(expectedName);
});
