/** A browser has no system text size, so this enlarges the text that follows it on a device. */
export function scaleText(textScale) {
  const fixedSizeTestIds = ["flight-page", "engine-page", "selector", "demo-watermark"];
  const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input")].filter(
    (element) =>
      !(
        element.dataset.isScaled ||
        fixedSizeTestIds.some((testId) => element.closest(`[data-testid=${testId}]`))
      )
  );
  const fontSizes = elements.map((element) =>
    Number.parseFloat(getComputedStyle(element).fontSize)
  );
  for (const [index, element] of elements.entries()) {
    element.style.fontSize = `${fontSizes[index] * textScale}px`;
    element.dataset.isScaled = "true";
  }
}
