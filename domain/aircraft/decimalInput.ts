import { MINUS_SIGN } from "@/utils/format";

export const MAX_DECIMAL_COUNT = 2;

/** The first matching pattern names the cause of a text that is not a number. */
const SYNTAX_ERROR_PATTERNS = [
  { cause: "invalidCharacter", pattern: /[^\d.,\s-]/ },
  { cause: "unexpectedGrouping", pattern: /^-?\d+[.,\s]\d{3}$/ },
  { cause: "tooManyDecimals", pattern: /^-?\d*[.,]\d{3,}$/ },
  { cause: "missingDecimals", pattern: /^-?\d*[.,]$/ },
] as const;

const PLAIN_NUMBER = /^-?(\d+|\d*[.,]\d{1,2})$/;
/** Group 1 captures the thousands separator, which the decimal mark must differ from. */
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d{1,2})?$/;

type SyntaxErrorCause = (typeof SYNTAX_ERROR_PATTERNS)[number]["cause"] | "misplacedSeparator";

/** `value` is null for blank text. */
type DecimalParseResult = { value: number | null } | { errorCause: SyntaxErrorCause };

function findSyntaxErrorCause(text: string, allowsGrouping: boolean): SyntaxErrorCause {
  const cause = SYNTAX_ERROR_PATTERNS.find(({ pattern }) => pattern.test(text))?.cause;
  if (cause === "unexpectedGrouping" && allowsGrouping) {
    return "misplacedSeparator";
  }
  return cause ?? "misplacedSeparator";
}

/**
 * Parses without a locale, because keypads offer a comma or a point by region. Either is a decimal
 * mark before one or two digits. Before three digits it is ambiguous, so it groups thousands where
 * `allowsGrouping` is true and is an error elsewhere.
 */
export function parseDecimalInput(
  input: string,
  { allowsGrouping = false } = {}
): DecimalParseResult {
  const text = input.trim().replace(MINUS_SIGN, "-");
  if (text === "") {
    return { value: null };
  }
  const separator = allowsGrouping ? GROUPED_NUMBER.exec(text)?.[1] : undefined;
  const ungroupedText = separator === undefined ? text : text.replaceAll(separator, "");
  if (!PLAIN_NUMBER.test(ungroupedText)) {
    return { errorCause: findSyntaxErrorCause(text, allowsGrouping) };
  }
  // Adding 0 converts -0 to 0.
  return { value: Number(ungroupedText.replace(",", ".")) + 0 };
}

/** Returns the shortest text that `parseDecimalInput` reads as `value`, to `MAX_DECIMAL_COUNT`. */
export function formatDecimalInput(value: number): string {
  return String(Number(value.toFixed(MAX_DECIMAL_COUNT)));
}
