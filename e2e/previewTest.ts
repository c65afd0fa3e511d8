import { test as baseTest, expect } from "@playwright/test";

/** Fails a test on any uncaught page error and on any request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on("pageerror", (error) => violations.push(`page error: ${error.stack}`));
    await page.route(
      (url) => url.origin !== new URL(baseURL).origin,
      (route) => {
        violations.push(`external request: ${route.request().url()}`);
        return route.abort();
      }
    );
    // Without its socket, a development server cannot reload the page during a test.
    await page.routeWebSocket(/./, () => undefined);
    await runTest(page);
    expect(violations).toEqual([]);
  },
});
