import { StyleSheet, View } from "react-native";
import { formatFieldAccessibilityValue } from "@/components/fuel/fuelAccessibility";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { TOUCH_TARGETS } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { isLongTimeText } from "@/domain/fuel/fuelReadouts";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import { useFuelSummary } from "@/hooks/useFuel";
import { usePager } from "@/hooks/usePager";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

const TEXT = FUEL_TEXT.field;
/** Points, at every scale, so that its two lines fit beside the time. */
const QUALIFIER_SIZE = 12;

function getLabel({ unconfirmedReason, isFeedUnknown, feedingTankName, alerts }: FuelSummary) {
  if (unconfirmedReason !== null) {
    return TEXT.estimateTitle;
  }
  if (isFeedUnknown) {
    return TEXT.unknownTank;
  }
  if (feedingTankName !== null) {
    return TEXT.formatTank(feedingTankName);
  }
  return alerts.isFeedLow ? TEXT.lowTitle : TEXT.title;
}

function getLabelColor({ unconfirmedReason, feedingTankName, alerts }: FuelSummary): ColorName {
  if (alerts.isFeedLow) {
    return "overlayWarning";
  }
  if (alerts.isSwitchDue) {
    return "overlayCaution";
  }
  const namesTank = unconfirmedReason === null && feedingTankName !== null;
  return namesTank ? "overlayAccent" : "overlaySecondaryText";
}

function getTimeColor({ unconfirmedReason, isAwaitingFix, alerts }: FuelSummary): ColorName {
  if (alerts.isReserveReached) {
    return "overlayCaution";
  }
  return unconfirmedReason !== null || isAwaitingFix ? "overlayStaleText" : "overlayText";
}

/**
 * Labels the time as the time to reserve, because beneath a tank's name it could be read as that
 * tank's.
 */
function getQualifier({ unconfirmedReason, timeToReserveText }: FuelSummary) {
  if (unconfirmedReason !== null) {
    return TEXT.check;
  }
  return isLongTimeText(timeToReserveText)
    ? FUEL_TEXT.estimate
    : `${FUEL_TEXT.estimate}\n${TEXT.toReserve}`;
}

/** The time to reserve and the feeding tank, over the flight display's glass. */
export function FuelField({ rect, scale }: { rect: Rect; scale: number }) {
  const summary = useFuelSummary();
  const { showPage } = usePager();
  if (summary === null) {
    return null;
  }
  const isConfirmed = summary.unconfirmedReason === null;
  const labelColor = getLabelColor(summary);
  const isShallow = rect.height < TOUCH_TARGETS.inFlight;
  const valueSize = (isShallow ? 19 : 24) * scale;

  return (
    <TapTarget
      aria-valuetext={formatFieldAccessibilityValue(summary)}
      label={FUEL_TEXT.accessibility.field}
      onTap={() => showPage("engine")}
      pressedStyle={PRESSED_STYLE}
      style={[styles.field, getAbsoluteStyle(rect, scale), { paddingLeft: 9 * scale }]}
    >
      <View style={[styles.labelLine, { gap: 3 * scale }]}>
        <AppIcon color={labelColor} name="water" size={10 * scale} />
        <InstrumentText color={labelColor} size={12 * scale} style={styles.label}>
          {getLabel(summary)}
        </InstrumentText>
      </View>
      <View style={[styles.valueLine, { gap: 4 * scale }]}>
        <InstrumentText color={getTimeColor(summary)} size={valueSize} style={styles.time}>
          {summary.timeToReserveText}
        </InstrumentText>
        <InstrumentText
          color={isConfirmed ? "overlaySecondaryText" : "overlayCaution"}
          numberOfLines={2}
          size={QUALIFIER_SIZE}
          style={styles.qualifier}
        >
          {getQualifier(summary)}
        </InstrumentText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center", paddingRight: 3 },
  labelLine: { flexDirection: "row", alignItems: "center" },
  label: { flexShrink: 1 },
  time: { flexShrink: 0 },
  qualifier: { lineHeight: QUALIFIER_SIZE },
  valueLine: { flexDirection: "row", alignItems: "center" },
});
