import { screen } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import { advanceTime, pressButton, readStoredValue } from "@/__tests__/support/renderApp";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

async function renderSensorSource(options = {}) {
  const app = await renderSettings(options);
  await pressButton("Sensor source");
  return app;
}

function renderConnectedModule() {
  return renderSensorSource({
    storedData: { settings: { sensorSource: "module" } },
    engineModuleSource: createScriptedEngineSource(systemClock),
  });
}

test("the selected source is stored and shown in Settings", async () => {
  const app = await renderSensorSource();
  await pressControl("radio", "External module");
  await pressButton("Back");
  expect(readStoredValue(app, "settings").sensorSource).toBe("module");
  expect(screen.getByRole("button", { name: "Sensor source" })).toHaveTextContent(/Module/);
});

test("an unavailable module shows Coming soon, Not connected and no frame time", async () => {
  await renderSensorSource({ storedData: { settings: { sensorSource: "module" } } });
  expect(screen.getByText("Coming soon")).toBeOnTheScreen();
  expect(screen.getByText("Not connected")).toBeOnTheScreen();
  expect(screen.getByText("—")).toBeOnTheScreen();
});

test("a module that sends frames shows Connected instead of Coming soon", async () => {
  await renderConnectedModule();
  expect(screen.getByText("Connected")).toBeOnTheScreen();
  expect(screen.queryByText("Coming soon")).toBeNull();
});

test("a module that stops shows Not connected with the time of its last frame", async () => {
  const app = await renderConnectedModule();
  await advanceTime(2000);
  const expectedTime = new Date().toLocaleTimeString();
  app.engineModuleSource.script = () => null;
  await advanceTime(4000);
  expect(screen.getByText("Not connected")).toBeOnTheScreen();
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

test("selecting None stops showing the module's connection", async () => {
  await renderConnectedModule();
  await pressControl("radio", "None");
  expect(screen.getByText("Not connected")).toBeOnTheScreen();
});
