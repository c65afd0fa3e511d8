import type { ColorName } from "@/constants/palettes";
import type { AlertLevel } from "@/domain/engine/alerts";

export const BAND_COLORS: Record<AlertLevel, ColorName> = {
  normal: "normalBand",
  caution: "cautionBand",
  warning: "warningBand",
};

export const ALERT_TEXT_COLORS = { caution: "cautionText", warning: "warningText" } as const;
