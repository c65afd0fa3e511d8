import { StyleSheet, View } from "react-native";
import { ButtonFace } from "@/components/fuel/FuelButton";
import { EstimateBadge, FuelCaption, FuelQuantity, FuelText } from "@/components/fuel/FuelText";
import { LevelBar } from "@/components/fuel/LevelBar";
import type { TankCardContent, TankStatus } from "@/components/fuel/tankCardContent";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH, TOUCH_TARGETS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { FUEL_TEXT } from "@/i18n/fuelText";

const TEXT = FUEL_TEXT.tank;
const MAX_SHORT_NAME_LENGTH = 6;
const MAX_SHORT_LEVEL_LENGTH = 3;
const ROW_STATUS_WIDTH = 108;

function StatusLabel({ status, isCompact }: { status: TankStatus; isCompact: boolean }) {
  const { scale } = useFuelLayout();
  const { title, detail, color, hasMarker } = status;
  return (
    <View style={[styles.status, { gap: 2 * scale }]}>
      <View style={[styles.row, { gap: GAPS.xs * scale }]}>
        {hasMarker ? <AppIcon color={color} name="play" size={14 * scale} /> : null}
        <FuelText color={color} size={isCompact ? 14 : 16}>
          {title}
        </FuelText>
      </View>
      {detail === null ? null : <FuelCaption size={isCompact ? 12 : 14}>{detail}</FuelCaption>}
    </View>
  );
}

function LowLabel() {
  return (
    <FuelText color="warningText" size={14}>
      {TEXT.low}
    </FuelText>
  );
}

interface TankBodyProps {
  tank: TankCardContent;
  isSwitchUrgent: boolean;
}

function ColumnBody({ tank, isSwitchUrgent }: TankBodyProps) {
  const { scale } = useFuelLayout();
  const { name, levelText, percent, colors, status } = tank;
  const isShortName = name.length <= MAX_SHORT_NAME_LENGTH;
  const badge = tank.isEstimated ? <EstimateBadge color={colors.value} /> : null;
  const frame = {
    borderRadius: 10 * scale,
    borderColor: usePalette().outline,
    padding: GAPS.sm * scale,
  };
  return (
    <View style={[styles.grow, { padding: GAPS.md * scale, gap: GAPS.sm * scale }]}>
      <View style={[styles.spreadRow, { height: 20 * scale }]}>
        <FuelText color={colors.name} size={isShortName ? 18 : 14}>
          {name}
        </FuelText>
        {badge}
      </View>
      <View style={[styles.levelLine, { height: 38 * scale }]}>
        <FuelQuantity
          color={colors.value}
          size={levelText.length > MAX_SHORT_LEVEL_LENGTH ? 32 : 40}
          unit={tank.unitSymbol}
          value={levelText}
        />
        {percent === null ? null : (
          <FuelQuantity color={colors.value} size={18} unit="%" value={String(percent)} />
        )}
      </View>
      <LevelBar
        color={colors.level}
        isVertical
        percent={percent}
        scale={scale}
        style={[styles.tank, frame]}
        trackColor="screen"
      >
        {tank.isLow ? <LowLabel /> : null}
        <CapacityLabel text={tank.capacityLabel} />
      </LevelBar>
      {status === null ? (
        <ButtonFace
          label={isShortName ? TEXT.formatSwitchTo(name) : TEXT.switchTo}
          variant={isSwitchUrgent ? "primary" : "secondary"}
        />
      ) : (
        <View style={{ height: TOUCH_TARGETS.inFlight * scale }}>
          <StatusLabel isCompact={false} status={status} />
        </View>
      )}
    </View>
  );
}

/** Has its own background, because the hatching of a full tank lies behind it. */
function CapacityLabel({ text }: { text: string }) {
  const { scale } = useFuelLayout();
  const frame = {
    backgroundColor: usePalette().screen,
    borderRadius: CORNER_RADII.marker * scale,
    paddingHorizontal: GAPS.xs * scale,
  };
  return (
    <View style={[styles.capacity, frame]}>
      <FuelCaption size={12}>{text}</FuelCaption>
    </View>
  );
}

function RowBody({ tank, isSwitchUrgent }: TankBodyProps) {
  const { scale } = useFuelLayout();
  const { percent, colors, status } = tank;
  const gap = GAPS.sm * scale;
  return (
    <View
      style={[
        styles.grow,
        styles.row,
        { paddingLeft: GAPS.md * scale, paddingRight: 6 * scale, gap },
      ]}
    >
      <View style={[styles.grow, { gap: 5 * scale }]}>
        <View style={styles.levelLine}>
          <FuelText color={colors.name} size={15}>
            {tank.name}
          </FuelText>
          <FuelQuantity
            color={colors.value}
            size={22}
            unit={tank.unitSymbol}
            value={tank.levelText}
          />
        </View>
        <View style={[styles.row, { gap }]}>
          <LevelBar
            color={colors.level}
            percent={percent}
            scale={scale}
            style={[styles.grow, { height: 12 * scale, borderRadius: 3 * scale }]}
            trackColor="gaugeTrack"
          />
          {tank.isEstimated ? (
            <FuelText
              color={tank.isLow ? "warningText" : "secondaryText"}
              size={12}
              style={[styles.rowPercent, { minWidth: 56 * scale }]}
            >
              {TEXT.formatPercent(percent, tank.isLow)}
            </FuelText>
          ) : null}
        </View>
      </View>
      <View style={{ width: ROW_STATUS_WIDTH * scale, height: TOUCH_TARGETS.inFlight * scale }}>
        {status === null ? (
          <ButtonFace label={TEXT.switchTo} variant={isSwitchUrgent ? "primary" : "secondary"} />
        ) : (
          <StatusLabel isCompact status={status} />
        )}
      </View>
    </View>
  );
}

interface TankCardProps extends TankBodyProps {
  /** A row has a horizontal bar. */
  isRow: boolean;
  onSwitch: () => void;
}

/** The whole card of a tank that does not feed is the target that switches to it. */
export function TankCard({ tank, isRow, isSwitchUrgent, onSwitch }: TankCardProps) {
  const { scale } = useFuelLayout();
  const Body = isRow ? RowBody : ColumnBody;
  const card = (
    <Panel
      border={tank.colors.border}
      style={[styles.grow, { borderRadius: CORNER_RADII.panel * scale }]}
      topFill={tank.colors.topFill}
    >
      <Body isSwitchUrgent={isSwitchUrgent} tank={tank} />
    </Panel>
  );

  if (tank.status === null) {
    return (
      <AppPressable
        aria-label={TEXT.formatSwitchTo(tank.name)}
        aria-valuetext={tank.accessibilityValue}
        onPress={onSwitch}
        role="button"
        style={({ pressed }) => [styles.grow, pressed && PRESSED_STYLE]}
      >
        {card}
      </AppPressable>
    );
  }
  return (
    <View
      accessible
      aria-label={FUEL_TEXT.accessibility.formatTankLabel(tank.name)}
      aria-valuetext={tank.accessibilityValue}
      role="img"
      style={styles.grow}
    >
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  spreadRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  levelLine: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  tank: { flex: 1, flexDirection: "row", alignItems: "flex-start", borderWidth: OUTLINE_WIDTH },
  capacity: { marginLeft: "auto" },
  status: { flex: 1, alignItems: "center", justifyContent: "center" },
  rowPercent: { textAlign: "right" },
});
