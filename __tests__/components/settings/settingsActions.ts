import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";

export async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await swipeLeft(2);
  return app;
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
