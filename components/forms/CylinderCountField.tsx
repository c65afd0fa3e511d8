import { useController } from "react-hook-form";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { FieldButton } from "@/components/forms/FieldButton";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { AppText } from "@/components/ui/AppText";
import type { AircraftFormValues } from "@/domain/aircraft/aircraftForm";
import { MAX_CYLINDER_COUNT, MIN_CYLINDER_COUNT } from "@/domain/aircraft/sizeLimits";
import { AIRCRAFT_FORM_TEXT as TEXT } from "@/i18n/formText";

export function CylinderCountField({ style }: { style?: StyleProp<ViewStyle> }) {
  const {
    field: { value: cylinderCount, onChange },
  } = useController<AircraftFormValues, "cylinderCount">({ name: "cylinderCount" });
  return (
    <View style={style}>
      <FieldLabel label={TEXT.cylinders} />
      <View style={styles.controls}>
        <FieldButton
          accessibilityLabel={TEXT.decrementCylinders}
          icon="remove"
          isDisabled={cylinderCount <= MIN_CYLINDER_COUNT}
          onPress={() => onChange(cylinderCount - 1)}
          style={styles.button}
        />
        <AppText
          aria-label={TEXT.formatCylinderCount(cylinderCount)}
          aria-live="polite"
          style={styles.count}
          variant="title"
        >
          {cylinderCount}
        </AppText>
        <FieldButton
          accessibilityLabel={TEXT.incrementCylinders}
          icon="add"
          isDisabled={cylinderCount >= MAX_CYLINDER_COUNT}
          onPress={() => onChange(cylinderCount + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center" },
  button: { flexGrow: 1 },
  count: { flexGrow: 3, textAlign: "center" },
});
