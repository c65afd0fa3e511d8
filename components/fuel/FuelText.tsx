import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";
import { FUEL_TEXT } from "@/i18n/fuelText";

type FuelTextProps = ComponentProps<typeof InstrumentText>;

/** Text of the fuel page. `size` is in layout units. */
export function FuelText({ size, ...textProps }: FuelTextProps) {
  return <InstrumentText {...textProps} size={size * useFuelLayout().scale} />;
}

export function FuelCaption(textProps: Partial<FuelTextProps>) {
  return <FuelText color="secondaryText" size={14} weight="medium" {...textProps} />;
}

export function FuelTitle(textProps: Partial<FuelTextProps>) {
  return <FuelText color="secondaryText" size={12} style={styles.title} {...textProps} />;
}

interface FuelQuantityProps {
  value: string;
  unit: string;
  /** Of the value, in layout units. */
  size: number;
  color: ColorName;
}

export function FuelQuantity({ value, unit, size, color }: FuelQuantityProps) {
  const { scale } = useFuelLayout();
  return (
    <View style={[styles.quantity, { gap: (size / 10) * scale }]}>
      <FuelText color={color} size={size} style={{ lineHeight: size * scale }}>
        {value}
      </FuelText>
      <FuelCaption size={size >= 60 ? 18 : 14}>{unit}</FuelCaption>
    </View>
  );
}

export function EstimateBadge({ color = "primaryText" }: { color?: ColorName }) {
  const { scale } = useFuelLayout();
  const frame = {
    borderColor: usePalette().estimateHatch,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: 5 * scale,
    paddingHorizontal: 6 * scale,
    paddingVertical: 2 * scale,
  };
  return (
    <View style={frame}>
      <FuelTitle color={color}>{FUEL_TEXT.estimate}</FuelTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { letterSpacing: 0.8 },
  quantity: { flexDirection: "row", alignItems: "baseline" },
});
