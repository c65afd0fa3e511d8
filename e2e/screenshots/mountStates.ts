import { tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import { type ScreenState, SETTINGS_PAGE_INDEX } from "@/e2e/screenshots/screenState";

const FLAT = { scenario: "mount-flat", elapsedMs: 5000 };
const CHECK_LEVEL = { scenario: "mount-check-level", elapsedMs: 25_000 };
const YOKE_DETECTED = { scenario: "mount-yoke-detected", elapsedMs: 7000 };

export const MOUNT_STATES: ScreenState[] = [
  { name: "mount-not-levelled", ...FLAT },
  { name: "mount-not-levelled-help", ...FLAT, prepare: tapButtons("NOT LEVELLED") },
  { name: "mount-check-level-help", ...CHECK_LEVEL, prepare: tapButtons("CHECK LEVEL") },
  { name: "mount-levelled", ...CHECK_LEVEL, prepare: tapButtons("CHECK LEVEL", "Level now") },
  {
    name: "mount-levelling-refused",
    scenario: "simulated-ios",
    pageIndex: SETTINGS_PAGE_INDEX,
    elapsedMs: 16_000,
    prepare: tapButtons("Level now"),
  },
  {
    name: "mount-may-be-reversed-help",
    scenario: "mount-may-be-reversed",
    elapsedMs: 8000,
    prepare: tapButtons("MAY BE REVERSED"),
  },
  { name: "mount-yoke-detected", ...YOKE_DETECTED },
  { name: "mount-moving-help", ...YOKE_DETECTED, prepare: tapButtons("Undo", "MOUNT MOVING") },
  {
    name: "mount-check-bank-help",
    scenario: "mount-check-bank",
    prepare: tapButtons("CHECK BANK"),
  },
];
