import { getFieldErrors } from "@/__tests__/domain/aircraft/getFieldErrors";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createTanksForm } from "@/domain/aircraft/tanksForm";

const { tanks } = createSampleAircraft({ tankCapacities: { Main: 68, Header: 9 } });
const { schema, defaultValues, summarizeTanks } = createTanksForm(tanks, "usGallon");
const [mainRow, headerRow] = defaultValues.tanks;

test("starts with one blank row for an aircraft without tanks", () => {
  expect(createTanksForm([], "litre").defaultValues).toEqual({
    tanks: [{ tankId: null, name: "", capacity: "" }],
  });
});

test("keeps the id and exact capacity of each reordered tank", () => {
  expect(schema.parse({ tanks: [headerRow, mainRow] })).toEqual([
    { id: tanks[1].id, name: "Header", capacity: 9 },
    { id: tanks[0].id, name: "Main", capacity: 68 },
  ]);
});

test("outputs typed US gallons in litres", () => {
  expect(schema.parse({ tanks: [{ ...mainRow, capacity: "10" }] })[0].capacity).toBeCloseTo(
    37.8541,
    4
  );
});

test("outputs null for a cleared capacity", () => {
  expect(schema.parse({ tanks: [{ ...mainRow, capacity: "" }] })[0].capacity).toBeNull();
});

test.each([
  ["name", " ", "Required"],
  ["name", "Left wing aux", "Tank 2 name takes up to 12 characters."],
  ["capacity", "0", "Tank 2 capacity must be above 0 US gal."],
  ["capacity", "264.18", "Tank 2 capacity must be at most 264.17 US gal."],
])("reports the %s %j on its own row", (key, text, message) => {
  expect(getFieldErrors(schema, { tanks: [mainRow, { ...headerRow, [key]: text }] })).toEqual({
    [`tanks.1.${key}`]: message,
  });
});

test.each([0, 5])("rejects %d rows", (rowCount) => {
  expect(schema.safeParse({ tanks: new Array(rowCount).fill(mainRow) }).success).toBe(false);
});

test("summarizes an invalid capacity as null", () => {
  expect(summarizeTanks({ tanks: [mainRow, { ...headerRow, capacity: "2,,5" }] })).toEqual([
    { channel: 1, name: "Main", capacityL: 68 },
    { channel: 2, name: "Header", capacityL: null },
  ]);
});
