import { layOutAlertText } from "@/components/alerts/alertTextLayout";

/** Every character is 0.5 wide at size 1. */
const measureWidth = (line) => line.length / 2;

test.each([
  [104, { text: "OIL PRESS LOW", size: 16 }],
  [91, { text: "OIL PRESS LOW", size: 14 }],
  [90, { text: "OIL PRESS\nLOW", size: 14 }],
  [60, { text: "OIL PRESS\nLOW", size: 13 }],
  [20, { text: "OIL PRESS\nLOW", size: 12 }],
])("a width of %d gives %j", (maxWidth, expectedLayout) => {
  expect(layOutAlertText("OIL PRESS\nLOW", maxWidth, measureWidth)).toEqual(expectedLayout);
});
