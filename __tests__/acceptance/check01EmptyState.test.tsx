import { screen } from "@testing-library/react-native";
import { pressButton, renderApp, swipeRight } from "@/__tests__/support/renderApp";
import { createMemoryStorage } from "@/dev/memoryStorage";

test("acceptance check 1: a fresh install prompts for an aircraft and shows no sample data", async () => {
  await renderApp({ storage: createMemoryStorage() });
  await pressButton("I understand");

  await swipeRight(2);

  expect(screen.getByText("Create an aircraft in Settings")).toBeOnTheScreen();
  expect(screen.queryByTestId("flight-canvas", { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText("Groundspeed")).toBeNull();
});
