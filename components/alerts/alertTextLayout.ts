/** Font sizes in layout units. Two lines of the largest wrapped size fill the slot's height. */
const SINGLE_LINE_SIZES = [16, 15, 14];
const WRAPPED_SIZES = [14, 13];
const MIN_SIZE = 12;

interface AlertTextLayout {
  text: string;
  size: number;
}

/**
 * Returns the largest form of `text` that fits `maxWidth`: one line, or wrapped at its newline.
 * If none fits, it returns the smallest, and the slot widens. `measureWidth` measures at size 1.
 */
export function layOutAlertText(
  text: string,
  maxWidth: number,
  measureWidth: (line: string) => number
): AlertTextLayout {
  const candidates = [
    ...SINGLE_LINE_SIZES.map((size) => ({ text: text.replace("\n", " "), size })),
    ...WRAPPED_SIZES.map((size) => ({ text, size })),
  ];
  const fittingCandidate = candidates.find((candidate) =>
    candidate.text.split("\n").every((line) => measureWidth(line) * candidate.size <= maxWidth)
  );
  return fittingCandidate ?? { text, size: MIN_SIZE };
}
