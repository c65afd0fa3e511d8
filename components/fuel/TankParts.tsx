import { StyleSheet, View } from "react-native";
import { ButtonFace } from "@/components/fuel/FuelButton";
import { EstimateBadge, FuelCaption, FuelQuantity, FuelText } from "@/components/fuel/FuelText";
import { LevelBar } from "@/components/fuel/LevelBar";
import type { TankCardContent } from "@/components/fuel/tankCardContent";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { AppIcon } from "@/components/ui/AppIcon";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH, TOUCH_TARGETS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { FUEL_TEXT } from "@/i18n/fuelText";

const TEXT = FUEL_TEXT.tank;
const MAX_SHORT_NAME_LENGTH = 6;
/** Above this level the capacity label moves to the bottom, clear of the level's line. */
const MAX_TOP_LABEL_PERCENT = 60;

interface TankPartProps {
  tank: TankCardContent;
}

export function TankHeading({ tank, isWide }: TankPartProps & { isWide: boolean }) {
  const { scale } = useFuelLayout();
  const { name, colors } = tank;
  return (
    <View style={[styles.heading, { height: 20 * scale }]}>
      <FuelText
        color={colors.name}
        size={isWide || name.length <= MAX_SHORT_NAME_LENGTH ? 18 : 14}
        style={styles.name}
      >
        {name}
      </FuelText>
      {tank.isEstimated ? <EstimateBadge color={colors.value} /> : null}
    </View>
  );
}

export function TankPercent({ tank, size }: TankPartProps & { size: number }) {
  return tank.percent === null ? null : (
    <FuelQuantity color={tank.colors.value} size={size} unit="%" value={String(tank.percent)} />
  );
}

/** The level as seen from the side of the tank. */
export function TankOutline({ tank }: TankPartProps) {
  const { scale } = useFuelLayout();
  const palette = usePalette();
  const { percent, capacityLabel } = tank;
  const frame = { borderRadius: 10 * scale, borderColor: palette.outline, padding: 6 * scale };
  const labelFrame = {
    alignSelf: (percent ?? 0) > MAX_TOP_LABEL_PERCENT ? "flex-end" : "flex-start",
    backgroundColor: palette.screen,
    borderRadius: CORNER_RADII.marker * scale,
    paddingHorizontal: GAPS.xs * scale,
    paddingVertical: scale,
  } as const;
  return (
    <LevelBar
      color={tank.colors.level}
      isVertical
      percent={percent}
      scale={scale}
      style={[styles.outline, frame]}
      trackColor="screen"
    >
      {tank.isLow ? (
        <FuelText color="warningText" size={14}>
          {TEXT.low}
        </FuelText>
      ) : null}
      <View style={[styles.capacity, labelFrame]}>
        <FuelCaption size={12}>{capacityLabel}</FuelCaption>
      </View>
    </LevelBar>
  );
}

/** The tank's status, or the face of the button that switches to it. */
export function TankFooter({ tank, isCompact = false }: TankPartProps & { isCompact?: boolean }) {
  const { scale } = useFuelLayout();
  const { name, status, isSwitchAdvised } = tank;
  if (status === null) {
    const hasName = !isCompact && name.length <= MAX_SHORT_NAME_LENGTH;
    return (
      <ButtonFace
        label={hasName ? TEXT.formatSwitchTo(name) : TEXT.switchTo}
        variant={isSwitchAdvised ? "primary" : "secondary"}
      />
    );
  }
  const { title, detail, color, hasMarker } = status;
  return (
    <View style={[styles.status, { height: TOUCH_TARGETS.inFlight * scale, gap: 2 * scale }]}>
      <View style={[styles.statusTitle, { gap: GAPS.xs * scale }]}>
        {hasMarker ? <AppIcon color={color} name="play" size={14 * scale} /> : null}
        <FuelText color={color} size={isCompact ? 14 : 16}>
          {title}
        </FuelText>
      </View>
      {detail === null ? null : <FuelCaption size={isCompact ? 12 : 14}>{detail}</FuelCaption>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  name: { flexShrink: 1 },
  outline: { flex: 1, flexDirection: "row", alignItems: "flex-start", borderWidth: OUTLINE_WIDTH },
  capacity: { marginLeft: "auto" },
  status: { alignItems: "center", justifyContent: "center" },
  statusTitle: { flexDirection: "row", alignItems: "center" },
});
