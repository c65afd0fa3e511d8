import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface FuelEstimateLinkProps {
  headerRect: Rect;
  tankArea: Rect;
  scale: number;
}

/** Labels the header of the engine panel's fuel card. Its target also covers the empty tank gauges. */
export function FuelEstimateLink({ headerRect, tankArea, scale }: FuelEstimateLinkProps) {
  const openScreen = useOpenScreen();
  const rect = { ...headerRect, height: tankArea.y + tankArea.height - headerRect.y };
  return (
    <AppPressable
      aria-label={FUEL_TEXT.screen.openLabel}
      onPress={() => openScreen("/fuel-estimate")}
      role="button"
      style={({ pressed }) => [getAbsoluteStyle(rect, scale), pressed && PRESSED_STYLE]}
    >
      <View style={[styles.label, { height: headerRect.height * scale }]}>
        <InstrumentText color="accent" size={14 * scale}>
          {FUEL_TEXT.screen.link}
        </InstrumentText>
        <AppIcon name="chevron-forward" size={14 * scale} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
});
