import { StyleSheet, View } from "react-native";
import { FuelButton } from "@/components/fuel/FuelButton";
import { FuelStatistics } from "@/components/fuel/FuelStatistics";
import {
  EstimateBadge,
  FuelCaption,
  FuelQuantity,
  FuelText,
  FuelTitle,
} from "@/components/fuel/FuelText";
import { formatTimeAccessibilityValue } from "@/components/fuel/fuelAccessibility";
import { LevelBar } from "@/components/fuel/LevelBar";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { AppIcon } from "@/components/ui/AppIcon";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import type { UnconfirmedReason } from "@/domain/fuel/fuelEstimate";
import { isLongTimeText } from "@/domain/fuel/fuelReadouts";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import { useFuel } from "@/hooks/useFuel";
import { usePalette } from "@/hooks/usePalette";
import { FUEL_TEXT as TEXT } from "@/i18n/fuelText";

/** Keeps a time of ten hours or more clear of the Set fuel button. */
const LONG_TIME_SIZE_RATIO = 0.76;
const MAX_NARROW_CAPTIONS_LENGTH = 42;

interface FuelSummaryCardProps {
  summary: FuelSummary;
  onSetFuel: () => void;
}

/** The whole track is the total capacity. It empties from the left, towards the reserve. */
function ReserveBar({ summary }: { summary: FuelSummary }) {
  const { scale, arrangement, isNarrow } = useFuelLayout();
  const palette = usePalette();
  const { beforeReservePercent, reservePercent, alerts } = summary;
  const symbol = TEXT.volumeSymbols[summary.unit];
  const borderRadius = CORNER_RADII.marker * scale;
  const beforeReserve = TEXT.formatBeforeReserve(`${summary.beforeReserveText} ${symbol}`);
  const shortReserve = TEXT.formatReserve(summary.reserveMin);
  const fullReserve = `${shortReserve} · ${summary.reserveText} ${symbol}`;
  const isCompact =
    arrangement === "phone" &&
    isNarrow &&
    beforeReserve.length + fullReserve.length > MAX_NARROW_CAPTIONS_LENGTH;
  const reserveFill = alerts.isReserveReached
    ? { backgroundColor: palette.cautionBand }
    : { backgroundColor: palette.estimateHatch, opacity: 0.45 };
  return (
    <View style={{ gap: 6 * scale }}>
      <View
        style={[
          styles.reserveTrack,
          { height: 14 * scale, gap: 2 * scale, borderRadius, backgroundColor: palette.gaugeTrack },
        ]}
      >
        <LevelBar
          color="estimateHatch"
          percent={100}
          scale={scale}
          style={[styles.mirrored, { width: `${beforeReservePercent}%` }]}
          trackColor="gaugeTrack"
        />
        <View style={[reserveFill, { width: `${reservePercent}%` }]} />
      </View>
      <View style={styles.spreadRow}>
        <FuelCaption size={13}>{beforeReserve}</FuelCaption>
        <FuelCaption size={13}>{isCompact ? shortReserve : fullReserve}</FuelCaption>
      </View>
    </View>
  );
}

function TimeToReserve({ summary, onSetFuel }: FuelSummaryCardProps) {
  const { scale, arrangement, isNarrow } = useFuelLayout();
  const { timeToReserveText, isAwaitingFix, alerts } = summary;
  const timeColor = isAwaitingFix ? "staleText" : "primaryText";
  const fullSize = arrangement === "phone" && isNarrow ? 80 : 100;
  const isLongTime = arrangement === "phone" && isLongTimeText(timeToReserveText);
  return (
    <>
      <View style={[styles.row, { gap: 10 * scale }]}>
        <FuelTitle color={alerts.isReserveReached ? "cautionText" : "secondaryText"}>
          {alerts.isReserveReached ? TEXT.reserveReached : TEXT.timeToReserve}
        </FuelTitle>
        <EstimateBadge />
      </View>
      <View
        accessible
        aria-label={TEXT.accessibility.timeToReserve}
        aria-valuetext={formatTimeAccessibilityValue(summary)}
        role="img"
      >
        <FuelQuantity
          color={alerts.isReserveReached ? "cautionText" : timeColor}
          size={isLongTime ? fullSize * LONG_TIME_SIZE_RATIO : fullSize}
          unit={TEXT.timeUnit}
          value={timeToReserveText}
        />
      </View>
      <ReserveBar summary={summary} />
      <FuelButton
        icon="water-outline"
        label={TEXT.setFuel}
        onPress={onSetFuel}
        style={[styles.cornerButton, { top: GAPS.md * scale, right: GAPS.md * scale }]}
      />
    </>
  );
}

interface ConfirmationRequestProps {
  reason: UnconfirmedReason;
  onSetFuel: () => void;
}

function ConfirmationRequest({ reason, onSetFuel }: ConfirmationRequestProps) {
  const { scale } = useFuelLayout();
  const confirmFuel = useFuel((state) => state.confirmFuel);
  return (
    <>
      <View style={[styles.row, { gap: GAPS.sm * scale }]}>
        <AppIcon color="cautionText" name="alert-circle" size={26 * scale} />
        <FuelText role="heading" size={22}>
          {TEXT.unconfirmed.title}
        </FuelText>
      </View>
      <FuelCaption numberOfLines={4} size={15} style={{ lineHeight: 20 * scale }}>
        {TEXT.unconfirmed.reasons[reason]}
      </FuelCaption>
      <View style={[styles.row, { gap: GAPS.sm * scale }]}>
        <FuelButton
          icon="water-outline"
          label={TEXT.setFuel}
          onPress={onSetFuel}
          style={styles.grow}
          variant="primary"
        />
        <FuelButton
          icon="checkmark"
          label={TEXT.confirm}
          onPress={confirmFuel}
          style={styles.grow}
        />
      </View>
    </>
  );
}

/** The time to reserve and the totals. While unconfirmed, the reason replaces the time. */
export function FuelSummaryCard({ summary, onSetFuel }: FuelSummaryCardProps) {
  const { scale, arrangement } = useFuelLayout();
  const { unconfirmedReason, alerts } = summary;
  const padding = { paddingHorizontal: GAPS.lg * scale, paddingVertical: GAPS.md * scale };
  return (
    <Panel
      border={alerts.isReserveReached ? "cautionBand" : "outline"}
      style={[
        styles.grow,
        { borderRadius: CORNER_RADII.panel * scale },
        arrangement === "tablet" && styles.columns,
      ]}
    >
      <View style={[styles.main, padding]}>
        {unconfirmedReason === null ? (
          <TimeToReserve onSetFuel={onSetFuel} summary={summary} />
        ) : (
          <ConfirmationRequest onSetFuel={onSetFuel} reason={unconfirmedReason} />
        )}
      </View>
      <FuelStatistics summary={summary} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  columns: { flexDirection: "row" },
  main: { flex: 1, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center" },
  spreadRow: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  cornerButton: { position: "absolute" },
  reserveTrack: { flexDirection: "row", justifyContent: "flex-end", overflow: "hidden" },
  mirrored: { transform: [{ rotate: "180deg" }] },
});
