import { randomUUID } from "node:crypto";
import path from "node:path";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { requireContext } from "expo-router/internal/testing";
import { Profiler } from "react";
import { TestPager } from "@/__tests__/support/TestPager";
import { TYPEFACES } from "@/__tests__/support/typefaces";
import { AppProviders } from "@/components/shell/AppProviders";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { noneEngineSource } from "@/sources/noneEngineSource";
import { systemClock } from "@/utils/systemClock";

export const PHONE_SIZE = { width: 852, height: 393 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** Reports the window to the safe-area provider, as the native view does after layout. */
async function reportWindowSize(windowSize) {
  const nativeEvent = {
    frame: { x: 0, y: 0, ...windowSize },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
  const [rootProvider] = screen.container.queryAll(({ type }) => type === "RNCSafeAreaProvider");
  await act(async () => rootProvider.props.onInsetsChange({ nativeEvent }));
}

/**
 * Renders the real providers and routes on fake timers. Reanimated and Skia are not mocked, unlike
 * under expo-router's `renderRouter`, so `captureCanvas` returns what the app draws.
 *
 * `storedData` preloads storage; `flight` holds the fields of a steady scripted flight.
 * Any other option replaces the service of that name. Returns the services, `onCommit` and `unmount`.
 */
export async function renderApp({
  storedData = {},
  flight = {},
  locationAccess = "granted",
  windowSize = PHONE_SIZE,
  initialUrl = "/",
  ...serviceOverrides
} = {}) {
  const wakeLocks = new Set();
  const services = {
    appVersion: "1.2.3",
    clock: systemClock,
    lifecycle: createManualLifecycle(),
    storage: createMemoryStorage(createStorageEntries(storedData)),
    flightSource: createScriptedFlightSource(systemClock, () => flight, locationAccess),
    engineModuleSource: noneEngineSource,
    Pager: TestPager,
    loadFonts: () => Promise.resolve(TYPEFACES),
    createUuid: randomUUID,
    acquireWakeLock() {
      const releaseWakeLock = () => {
        wakeLocks.delete(releaseWakeLock);
      };
      wakeLocks.add(releaseWakeLock);
      return releaseWakeLock;
    },
    triggerHapticPulse: jest.fn(),
    removeCsvFile: jest.fn(),
    shareCsvFile: jest.fn(() => Promise.resolve()),
    playAlertSound: jest.fn(() => Promise.resolve()),
    readBatteryStatus: () => Promise.resolve({ levelFraction: 0.82, isCharging: false }),
    openSystemSettings: jest.fn(),
    enterFullScreen: jest.fn(),
    hideSplashScreen: jest.fn(),
    ...serviceOverrides,
  };
  const onCommit = jest.fn();
  const { unmount } = await render(
    <Profiler id="app" onRender={onCommit}>
      <AppProviders services={services}>
        <ExpoRoot context={requireContext(path.resolve("app"))} location={initialUrl} />
      </AppProviders>
    </Profiler>
  );
  await reportWindowSize(windowSize);
  await advanceTime(0);
  return { ...services, wakeLocks, onCommit, unmount };
}

/** Unmounts `app` and starts a new one on the same storage, as a force-quit and relaunch does. */
export async function relaunchApp(app, options = {}) {
  await app.unmount();
  return renderApp({ storage: app.storage, ...options });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function swipeLeft(swipeCount = 1) {
  for (let index = 0; index < swipeCount; index += 1) {
    await fireEvent(screen.getByTestId("pager", { includeHiddenElements: true }), "swipe", 1);
  }
}

export async function swipeRight(swipeCount = 1) {
  await fireEvent(
    screen.getByTestId("pager", { includeHiddenElements: true }),
    "swipe",
    -swipeCount
  );
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
}

/** Returns the parsed value of a storage key, or undefined when the key is absent. */
export function readStoredValue(app, key) {
  const text = app.storage.entries.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

/** Returns the accessibility value of the instrument with `label`. */
export function getAccessibilityValue(label) {
  const { props } = screen.getByLabelText(label);
  return props["aria-valuetext"] ?? props.accessibilityValue.text;
}
