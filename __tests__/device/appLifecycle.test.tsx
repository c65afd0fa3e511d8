import { AppState } from "react-native";
import { appLifecycle } from "@/device/appLifecycle";

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
])("reports app state %s as %s", (appState, expected) => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const onChange = jest.fn();
  appLifecycle.subscribe(onChange);
  const [, emitChange] = addEventListener.mock.lastCall;

  emitChange(appState);

  expect(onChange).toHaveBeenCalledWith(expected);
});
