const MOVE_STEP_COUNT = 12;

/** Drags one finger through the browser's input pipeline. */
export async function dragFinger(page, start, end) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

/** Swipes in `direction` and waits until the page dots name `expectedPageName`. */
export async function swipeToPage(page, direction, expectedPageName) {
  await page.getByTestId("pager").waitFor();
  const { width, height } = page.viewportSize();
  const leftPoint = { x: width * 0.15, y: height * 0.4 };
  const rightPoint = { x: width * 0.85, y: height * 0.4 };
  await (direction === "left"
    ? dragFinger(page, rightPoint, leftPoint)
    : dragFinger(page, leftPoint, rightPoint));
  await page.locator(`[aria-label="Page"][aria-valuetext="${expectedPageName}"]`).waitFor();
}
