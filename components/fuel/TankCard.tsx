import { StyleSheet, View } from "react-native";
import { FuelQuantity, FuelText } from "@/components/fuel/FuelText";
import { LevelBar } from "@/components/fuel/LevelBar";
import { TankFooter, TankHeading, TankOutline, TankPercent } from "@/components/fuel/TankParts";
import type { TankCardContent } from "@/components/fuel/tankCardContent";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { AppPressable } from "@/components/ui/AppPressable";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { FUEL_TEXT } from "@/i18n/fuelText";

const TEXT = FUEL_TEXT.tank;
const MAX_SHORT_LEVEL_LENGTH = 2;
const ROW_FOOTER_WIDTH = 108;
const WIDE_TEXT_WIDTH = 176;

function TankLevel({ tank, size }: { tank: TankCardContent; size: number }) {
  const { colors, unitSymbol, levelText } = tank;
  return <FuelQuantity color={colors.value} size={size} unit={unitSymbol} value={levelText} />;
}

function ColumnBody({ tank }: { tank: TankCardContent }) {
  const { scale } = useFuelLayout();
  const isShortLevel = tank.capacityText.length <= MAX_SHORT_LEVEL_LENGTH;
  return (
    <View style={[styles.grow, { padding: GAPS.md * scale, gap: GAPS.sm * scale }]}>
      <TankHeading isWide={false} tank={tank} />
      <View style={[styles.levelLine, { height: (isShortLevel ? 38 : 30) * scale }]}>
        <TankLevel size={isShortLevel ? 42 : 32} tank={tank} />
        <TankPercent size={18} tank={tank} />
      </View>
      <TankOutline tank={tank} />
      <TankFooter tank={tank} />
    </View>
  );
}

function WideBody({ tank }: { tank: TankCardContent }) {
  const { scale } = useFuelLayout();
  return (
    <View style={[styles.wide, { padding: GAPS.md * scale, gap: GAPS.md * scale }]}>
      <View style={[styles.wideText, { width: WIDE_TEXT_WIDTH * scale }]}>
        <TankHeading isWide tank={tank} />
        <View style={{ gap: GAPS.xs * scale }}>
          <TankLevel size={60} tank={tank} />
          <TankPercent size={24} tank={tank} />
        </View>
        <TankFooter tank={tank} />
      </View>
      <TankOutline tank={tank} />
    </View>
  );
}

function RowBody({ tank }: { tank: TankCardContent }) {
  const { scale } = useFuelLayout();
  const { percent, colors, isLow } = tank;
  const gap = GAPS.sm * scale;
  const padding = { paddingLeft: GAPS.md * scale, paddingRight: 6 * scale };
  return (
    <View style={[styles.grow, styles.row, padding, { gap }]}>
      <View style={[styles.grow, { gap: 5 * scale }]}>
        <View style={styles.levelLine}>
          <FuelText color={colors.name} size={15}>
            {tank.name}
          </FuelText>
          <TankLevel size={22} tank={tank} />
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
              color={isLow ? "warningText" : "secondaryText"}
              size={12}
              style={[styles.rowPercent, { minWidth: 56 * scale }]}
            >
              {TEXT.formatPercent(percent, isLow)}
            </FuelText>
          ) : null}
        </View>
      </View>
      <View style={{ width: ROW_FOOTER_WIDTH * scale }}>
        <TankFooter isCompact tank={tank} />
      </View>
    </View>
  );
}

const BODIES = { column: ColumnBody, wide: WideBody, row: RowBody };

export type TankCardShape = keyof typeof BODIES;

interface TankCardProps {
  tank: TankCardContent;
  shape: TankCardShape;
  onSwitch: () => void;
}

/** The whole card of a tank that does not feed is the target that switches to it. */
export function TankCard({ tank, shape, onSwitch }: TankCardProps) {
  const { scale } = useFuelLayout();
  const Body = BODIES[shape];
  const card = (
    <Panel
      border={tank.colors.border}
      style={[styles.grow, { borderRadius: CORNER_RADII.panel * scale }]}
      topFill={tank.colors.topFill}
    >
      <Body tank={tank} />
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
  levelLine: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  wide: { flex: 1, flexDirection: "row" },
  wideText: { justifyContent: "space-between" },
  rowPercent: { textAlign: "right" },
});
