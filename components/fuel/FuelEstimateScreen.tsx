import { StyleSheet, View } from "react-native";
import { FuelEstimatePage } from "@/components/fuel/FuelEstimatePage";
import { FuelCaption, FuelText } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { IconButton } from "@/components/ui/IconButton";
import { InFlightFormContext } from "@/components/ui/useTouchTargetSize";
import { GAPS } from "@/constants/layout";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Aircraft } from "@/types/aircraft";

interface FuelEstimateScreenProps {
  aircraft: Aircraft;
  onBack: () => void;
}

/** The estimate on its own screen, for engine data without tank levels. */
export function FuelEstimateScreen({ aircraft, onBack }: FuelEstimateScreenProps) {
  const { scale } = useFuelLayout();
  const header = (
    <View style={[styles.header, { gap: GAPS.sm * scale }]}>
      <InFlightFormContext value>
        <IconButton accessibilityLabel={COMMON_TEXT.back} icon="arrow-back" onPress={onBack} />
      </InFlightFormContext>
      <View>
        <FuelText role="heading" size={20}>
          {FUEL_TEXT.screen.title}
        </FuelText>
        <FuelCaption>{FUEL_TEXT.screen.detail}</FuelCaption>
      </View>
    </View>
  );
  return <FuelEstimatePage activeAircraft={aircraft} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
});
