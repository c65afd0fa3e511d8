import { screen } from "@testing-library/react-native";
import { renderWithFuel } from "@/__tests__/components/fuel/renderFuel";
import { tapTargets } from "@/__tests__/support/gestures";
import { getAccessibilityValue, TABLET_SIZE } from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

const FIELD_LABEL = "Fuel estimate";

test.each([
  [{}, "3:30 to reserve, Left tank feeding", "LEFT TANK"],
  [{ feedingTankId: null }, "3:30 to reserve", "FUEL"],
  [{ levelsL: [0, 31], excessL: 4 }, "1:00 to reserve, unknown tank feeding", "WHICH TANK?"],
  [{ unconfirmedReason: "longStop" }, "unconfirmed, Left tank feeding", "CHECK"],
])("the field of %j reads %j", async (fuel, expectedValue, expectedText) => {
  await renderWithFuel({ fuel });

  expect(getAccessibilityValue(FIELD_LABEL)).toBe(expectedValue);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the time is grey while no fix could start the count", async () => {
  await renderWithFuel({ flight: NO_FIX_FIELDS });

  expect(screen.getByText("3:30")).toHaveStyle({ color: PALETTES.dark.overlayStaleText });
});

test("there is no field until fuel is set", async () => {
  await renderWithFuel({ fuel: null });

  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test("a tap on the field opens the engine page", async () => {
  await renderWithFuel();

  await tapTargets(FIELD_LABEL);

  expect(getAccessibilityValue("Page")).toBe("Engine panel");
});

test("a tablet also shows each tank", async () => {
  await renderWithFuel({ windowSize: TABLET_SIZE });

  expect(["Left tank estimate", "Right tank estimate"].map(getAccessibilityValue)).toEqual([
    "32 L, 80%, feeding",
    "40 L, 100%",
  ]);
});
