import { tapTargets } from "@/__tests__/support/gestures";
import { getSpokenValue, relaunchApp, renderApp } from "@/__tests__/support/renderApp";

test("acceptance check 7: course 270 and MPH survive a relaunch", async () => {
  const app = await renderApp();
  await tapTargets("Track", "Type", "2", "7", "0", "Enter", "Done", "Groundspeed");

  await relaunchApp(app, { flight: { groundSpeedKt: 100 } });

  expect(getSpokenValue("Course")).toBe("270° magnetic");
  expect(getSpokenValue("Groundspeed")).toBe("115 MPH");
});
