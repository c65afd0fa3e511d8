import { screen } from "@testing-library/react-native";
import { tapTargets } from "@/__tests__/support/gestures";
import { renderApp } from "@/__tests__/support/renderApp";

function isControl({ type, props }) {
  return (
    type === "TextInput" ||
    type === "RCTSwitch" ||
    Boolean(props.onClick ?? props.accessibilityActions)
  );
}

function describeControls() {
  return screen.container
    .queryAll(isControl)
    .filter(({ props }) => props.accessible !== false && !props["aria-hidden"])
    .map(({ type, props }) => ({
      role: type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }));
}

test.each([
  ["/", []],
  ["/", ["Track"]],
  ["/", ["GPS altitude", "Type"]],
  ["/aircraft/new", []],
  ["/aircraft/kitfox/limits", []],
  ["/aircraft/kitfox/tanks", []],
  ["/aircraft/kitfox/fuel", []],
  ["/sensor-source", []],
])("every control at %s after the taps %j has a role and a label", async (initialUrl, taps) => {
  await renderApp({ initialUrl });
  await tapTargets(...taps);

  const controls = describeControls();

  expect(controls.length).toBeGreaterThan(10);
  expect(controls.filter(({ role, label }) => !(role && label))).toEqual([]);
});
