import { createDurationForm, createHoursForm } from "@/domain/flightLog/flightLogForms";

function parseDuration(hours, minutes) {
  const { data, error } = createDurationForm(42).schema.safeParse({ hours, minutes });
  return data ?? error.issues[0].message;
}

function parseHours(goalHours, priorHours) {
  const { schema } = createHoursForm({ goalHours: null, priorHours: null });
  const { data, error } = schema.safeParse({ goalHours, priorHours });
  return data ?? error.issues[0].message;
}

test.each([
  ["1", "24"],
  ["1,4", ""],
  ["", " 84 "],
])("%j hours and %j minutes are 84 minutes", (hours, minutes) => {
  expect(parseDuration(hours, minutes)).toBe(84);
});

test.each([
  ["", "", "Required"],
  ["0", "0", "The duration must be from 1 minute to 48 hours."],
  ["48", "1", "The duration must be from 1 minute to 48 hours."],
  ["1:24", "", "Hours takes a number, without letters or symbols."],
  ["1", "2.5", "Minutes must be a whole number."],
])("%j hours and %j minutes give the error %j", (hours, minutes, expectedMessage) => {
  expect(parseDuration(hours, minutes)).toBe(expectedMessage);
});

test("the goal and the prior hours accept a decimal comma", () => {
  expect(parseHours("40", "12,5")).toEqual({ goalHours: 40, priorHours: 12.5 });
});

test("the goal and the prior hours are optional", () => {
  expect(parseHours("", "")).toEqual({ goalHours: null, priorHours: null });
});

test("a goal of zero is an error", () => {
  expect(parseHours("0", "")).toBe("Test-phase goal must be above 0\u00A0h.");
});
