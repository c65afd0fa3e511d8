import { StyleSheet, View } from "react-native";
import { formatFieldAccessibilityValue } from "@/components/fuel/fuelAccessibility";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { TOUCH_TARGETS } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import { useFuelSummary } from "@/hooks/useFuel";
import { usePager } from "@/hooks/usePager";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

const TEXT = FUEL_TEXT.field;
/** A longer tank name takes the whole label line, and an icon replaces the word FUEL. */
const MAX_SHORT_NAME_LENGTH = 6;

function getTankLabel(summary: FuelSummary): { text: string; color: ColorName } | null {
  const { feedingTankName, isFeedUnknown, unconfirmedReason, alerts } = summary;
  if (unconfirmedReason !== null) {
    return null;
  }
  if (isFeedUnknown) {
    return { text: TEXT.unknownTank, color: "overlayWarning" };
  }
  if (feedingTankName === null) {
    return alerts.isFeedLow ? { text: FUEL_TEXT.tank.low, color: "overlayWarning" } : null;
  }
  const isShort = feedingTankName.length <= MAX_SHORT_NAME_LENGTH;
  const text = isShort ? feedingTankName.toUpperCase() : feedingTankName;
  if (alerts.isFeedLow) {
    return { text, color: "overlayWarning" };
  }
  return { text, color: alerts.isSwitchDue ? "overlayCaution" : "overlayAccent" };
}

function LabelLine({ summary, scale }: { summary: FuelSummary; scale: number }) {
  const tankLabel = getTankLabel(summary);
  const size = 12 * scale;
  if (tankLabel === null) {
    return (
      <InstrumentText color="overlaySecondaryText" size={size} style={styles.title}>
        {summary.unconfirmedReason === null ? TEXT.title : TEXT.estimateTitle}
      </InstrumentText>
    );
  }
  return (
    <View style={[styles.labelLine, { gap: 3 * scale }]}>
      {tankLabel.text.length > MAX_SHORT_NAME_LENGTH ? (
        <AppIcon color="overlaySecondaryText" name="water" size={9 * scale} />
      ) : (
        <InstrumentText color="overlaySecondaryText" size={size} style={styles.title}>
          {`${TEXT.title} ·`}
        </InstrumentText>
      )}
      <InstrumentText color={tankLabel.color} size={size} style={styles.tankName}>
        {tankLabel.text}
      </InstrumentText>
    </View>
  );
}

/** The time to reserve and the feeding tank, over the flight display's glass. */
export function FuelField({ rect, scale }: { rect: Rect; scale: number }) {
  const summary = useFuelSummary();
  const { showPage } = usePager();
  if (summary === null) {
    return null;
  }
  const isConfirmed = summary.unconfirmedReason === null;
  const valueSize = (rect.height < TOUCH_TARGETS.inFlight ? 19 : 24) * scale;
  const timeColor = summary.alerts.isReserveReached ? "overlayCaution" : "overlayText";

  return (
    <TapTarget
      aria-valuetext={formatFieldAccessibilityValue(summary)}
      label={FUEL_TEXT.accessibility.field}
      onTap={() => showPage("engine")}
      pressedStyle={PRESSED_STYLE}
      style={[styles.field, getAbsoluteStyle(rect, scale), { paddingLeft: 10 * scale }]}
    >
      <LabelLine scale={scale} summary={summary} />
      <View style={[styles.valueLine, { gap: 5 * scale }]}>
        <InstrumentText color={isConfirmed ? timeColor : "overlayStaleText"} size={valueSize}>
          {summary.timeToReserveText}
        </InstrumentText>
        <InstrumentText
          color={isConfirmed ? "overlaySecondaryText" : "overlayCaution"}
          size={12 * scale}
        >
          {isConfirmed ? FUEL_TEXT.estimate : TEXT.check}
        </InstrumentText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center", paddingRight: 3 },
  labelLine: { flexDirection: "row", alignItems: "center" },
  title: { letterSpacing: 0.6 },
  tankName: { flexShrink: 1 },
  valueLine: { flexDirection: "row", alignItems: "baseline" },
});
