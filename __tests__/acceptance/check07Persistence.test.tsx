import { tapTargets } from "@/__tests__/support/gestures";
import { getAccessibilityValue, relaunchApp, renderApp } from "@/__tests__/support/renderApp";

test("acceptance check 7: course 270 and MPH survive a relaunch", async () => {
  const app = await renderApp();
  await tapTargets("Track", "Type", "2", "7", "0", "Enter", "Done", "Groundspeed");

  await relaunchApp(app, { flight: { groundSpeedKt: 100 } });

  expect(getAccessibilityValue("Course")).toBe("270° magnetic");
  expect(getAccessibilityValue("Groundspeed")).toBe("115 MPH");
});
