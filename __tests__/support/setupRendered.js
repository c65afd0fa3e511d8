process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-06-01T12:00:00Z") });
});
