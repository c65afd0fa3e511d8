import type { FuelSummary, TankSummary } from "@/domain/fuel/fuelSummary";
import { FUEL_TEXT } from "@/i18n/fuelText";

const TEXT = FUEL_TEXT.accessibility;

function joinParts(parts: readonly (string | false | null)[]): string {
  return parts.filter(Boolean).join(", ");
}

export function formatTimeAccessibilityValue(summary: FuelSummary): string {
  return summary.unconfirmedReason === null
    ? TEXT.formatTimeToReserve(summary.timeToReserveText)
    : TEXT.unconfirmed;
}

export function formatFieldAccessibilityValue(summary: FuelSummary): string {
  const { feedingTankName, isFeedUnknown } = summary;
  return joinParts([
    formatTimeAccessibilityValue(summary),
    feedingTankName !== null && TEXT.formatFeed(isFeedUnknown ? TEXT.unknown : feedingTankName),
  ]);
}

export function formatTankAccessibilityValue(summary: FuelSummary, tank: TankSummary): string {
  const { levelText, percent, isFeeding, isLow } = tank;
  return joinParts([
    percent === null
      ? TEXT.unknown
      : `${levelText} ${FUEL_TEXT.volumeSymbols[summary.unit]}, ${percent}%`,
    isFeeding && !summary.isFeedUnknown && TEXT.feeding,
    isLow && TEXT.low,
    summary.unconfirmedReason !== null && TEXT.unconfirmed,
  ]);
}
