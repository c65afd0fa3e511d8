import { tapTargets } from "@/__tests__/support/gestures";
import { getAccessibilityValue, readStoredValue, renderApp } from "@/__tests__/support/renderApp";

test("acceptance check 4: 100 kt reads 115 in MPH and the stored V-speeds do not change", async () => {
  const app = await renderApp({ flight: { groundSpeedKt: 100 } });
  const profilesBefore = readStoredValue(app, "profiles");

  await tapTargets("Groundspeed");

  expect(getAccessibilityValue("Groundspeed")).toBe("115 MPH");
  expect(readStoredValue(app, "profiles")).toEqual(profilesBefore);
});
