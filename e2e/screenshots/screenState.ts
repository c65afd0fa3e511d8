import type { Page } from "@playwright/test";

export const ENGINE_PAGE_INDEX = 1;
export const SETTINGS_PAGE_INDEX = 2;

export interface ScreenState {
  name: string;
  scenario: string;
  /** Route path; defaults to the pager. */
  path?: string;
  /** Pager page; defaults to the flight display. */
  pageIndex?: number;
  /** Simulated time to run before `prepare`; defaults to 1.5 s. */
  elapsedMs?: number;
  /** The clock is paused; `page.clock.runFor` advances it. */
  prepare?: (page: Page) => Promise<unknown>;
}
