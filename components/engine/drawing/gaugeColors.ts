import type { ColorName } from "@/constants/palettes";
import type { AlertLevel } from "@/domain/engine/thresholds";

type LevelColors = Record<AlertLevel, ColorName>;

/** The colours of gauges by role, for one kind of background. */
export interface GaugeColors {
  background: ColorName;
  track: ColorName;
  unitText: ColorName;
  missingText: ColorName;
  /** Digits and pointers. */
  values: LevelColors;
  /** The band that contains the value. */
  bands: LevelColors;
  inactiveBands: LevelColors;
}

export const PANEL_GAUGE_COLORS: GaugeColors = {
  background: "panel",
  track: "gaugeTrack",
  unitText: "secondaryText",
  missingText: "staleText",
  values: { normal: "primaryText", caution: "cautionText", warning: "warningText" },
  bands: { normal: "normalBand", caution: "cautionBand", warning: "warningBand" },
  inactiveBands: {
    normal: "inactiveNormalBand",
    caution: "inactiveCautionBand",
    warning: "inactiveWarningBand",
  },
};

/** For the flight display's glass, which is dark in every theme. */
export const GLASS_GAUGE_COLORS: GaugeColors = {
  background: "overlayBackground",
  track: "overlayTrack",
  unitText: "overlaySecondaryText",
  missingText: "overlayStaleText",
  values: { normal: "overlayText", caution: "overlayCaution", warning: "overlayWarning" },
  bands: {
    normal: "overlayNormalBand",
    caution: "overlayCautionBand",
    warning: "overlayWarningBand",
  },
  inactiveBands: {
    normal: "inactiveNormalBand",
    caution: "inactiveCautionBand",
    warning: "inactiveWarningBand",
  },
};
