import { calculateLuminance } from "@/__tests__/support/luminance";
import { PALETTES } from "@/constants/palettes";

const PANEL_COLOR_NAMES = ["screen", "panel", "raisedPanel", "accentPanel"];
/** Rows of text colour and minimum ratio. */
const GLASS_TEXT_RULES = [
  ["overlayText", 7],
  ["overlaySecondaryText", 4.5],
  ["overlayStaleText", 4.5],
  ["overlayAccent", 4.5],
  ["overlayNormal", 4.5],
  ["overlayCaution", 4.5],
  ["overlayWarning", 4.5],
];

/** Rows of minimum ratio, text colours and the backgrounds that they appear on. */
const CONTRAST_RULES = [
  [7, ["primaryText"], PANEL_COLOR_NAMES],
  [7, ["overlayText"], ["overlayBackground"]],
  [
    4.5,
    ["secondaryText", "staleText", "accent", "normalText", "cautionText", "warningText"],
    PANEL_COLOR_NAMES,
  ],
  [
    4.5,
    [
      "overlaySecondaryText",
      "readoutStaleText",
      "overlayAccent",
      "overlayGuidance",
      "overlayNormal",
      "overlayCaution",
    ],
    ["overlayBackground"],
  ],
  [
    3,
    ["inactiveNormalBand", "inactiveCautionBand", "inactiveWarningBand"],
    ["panelTop", "panel", "dialFace"],
  ],
  [4.5, ["textOnAccent"], ["accent"]],
  [4.5, ["textOnWarning"], ["warningFill"]],
];
const COLOR_PAIRS = CONTRAST_RULES.flatMap(([minimumRatio, textNames, backgroundNames]) =>
  textNames.flatMap((textName) =>
    backgroundNames.map((backgroundName) => [textName, backgroundName, minimumRatio])
  )
);

function parseColor(hexColor) {
  return [...Buffer.from(hexColor.slice(1), "hex")].map((channel) => channel / 255);
}

function blendColors(translucentColor, baseColor) {
  const alpha = translucentColor[3];
  return baseColor.map((channel, index) => translucentColor[index] * alpha + channel * (1 - alpha));
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_themeName, palette) => {
  test.each(COLOR_PAIRS)(
    "%s on %s has a contrast of at least %d",
    (textName, backgroundName, minimumRatio) => {
      const contrast = calculateContrast(
        parseColor(palette[textName]),
        parseColor(palette[backgroundName])
      );

      expect(contrast).toBeGreaterThanOrEqual(minimumRatio);
    }
  );

  test.each(GLASS_TEXT_RULES)(
    "%s on glass over the lightest sky and ground has a contrast of at least %d",
    (textName, minimumRatio) => {
      const contrasts = [palette.skyHorizon, palette.groundHorizon].map((horizonColor) =>
        calculateContrast(
          parseColor(palette[textName]),
          blendColors(parseColor(palette.glass), parseColor(horizonColor))
        )
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minimumRatio);
    }
  );
});
