const { cleanup } = require("@testing-library/react-native");

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-06-01T12:00:00Z") });
});

// Unmounting queues Reanimated's clean-up on a timer, which the next test's new clock would drop.
afterEach(async () => {
  await cleanup();
  await jest.advanceTimersByTimeAsync(1);
});
