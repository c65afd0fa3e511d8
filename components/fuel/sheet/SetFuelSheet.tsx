import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { useEditorForm, useFormValues } from "@/components/forms/useEditorForm";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { FuelNotes } from "@/components/fuel/sheet/FuelNotes";
import { FuelPlanCard } from "@/components/fuel/sheet/FuelPlanCard";
import { TankLevelCard } from "@/components/fuel/sheet/TankLevelCard";
import { Quantity } from "@/components/ui/Quantity";
import { GAPS } from "@/constants/layout";
import type { SizedTank } from "@/domain/fuel/fuelEntry";
import { ALL_TANKS, createFuelForm } from "@/domain/fuel/fuelForm";
import { useFuel } from "@/hooks/useFuel";
import { usePreferences } from "@/hooks/usePreferences";
import { FUEL_TEXT } from "@/i18n/fuelText";
import { SET_FUEL_TEXT as TEXT } from "@/i18n/setFuelText";

/** Below this width, divided by the system font scale, the plan is laid out beneath the tanks. */
const TWO_COLUMN_MIN_WIDTH = { phone: 640, tablet: 860 };
const PLAN_WIDTH_FRACTION = "44%";

interface SetFuelSheetProps {
  profileId: string;
  tanks: readonly SizedTank[];
}

export function SetFuelSheet({ profileId, tanks }: SetFuelSheetProps) {
  const unit = usePreferences((state) => state.settings.volumeUnit);
  const getEstimate = useFuel((state) => state.getEstimate);
  const setFuel = useFuel((state) => state.setFuel);
  const { isTablet, scaledWidth, sectionGap } = useFormLayout();
  // The estimate decreases while the sheet is open, and must not change what the inputs show.
  const [initialEstimate] = useState(() => getEstimate(profileId));

  const definition = createFuelForm(tanks, initialEstimate, unit);
  const { levelControls, burnField, reserveField, defaultValues } = definition;
  const form = useEditorForm(definition);
  const values = useFormValues(form);
  const { totalText, reserveText, timeToReserveText } = definition.previewValues(values);
  const unitSymbol = FUEL_TEXT.volumeSymbols[unit];
  const reserveHint = reserveText === null ? undefined : `${reserveText} ${unitSymbol}`;
  const planFields = [burnField, { ...reserveField, hint: reserveHint }];
  const hasTwoColumns = scaledWidth >= TWO_COLUMN_MIN_WIDTH[isTablet ? "tablet" : "phone"];
  const previewVariant = isTablet ? "largeNumeral" : "numeral";

  return (
    <EditorScreen
      defaultValues={defaultValues}
      fields={[...levelControls.map(({ field }) => field), ...planFields]}
      form={form}
      headerContent={
        <View style={styles.preview}>
          <Quantity
            unit={TEXT.formatAboard(unitSymbol)}
            value={totalText}
            variant={previewVariant}
          />
          <Quantity unit={TEXT.toReserve} value={timeToReserveText} variant={previewVariant} />
        </View>
      }
      isSheet
      onSave={(entry) => setFuel(profileId, entry)}
      title={TEXT.title}
    >
      <View style={[hasTwoColumns && styles.columns, { gap: sectionGap }]}>
        <View style={[hasTwoColumns && styles.tankColumn, { gap: sectionGap }]}>
          {levelControls.map((control) => (
            <TankLevelCard control={control} key={control.tank.id} />
          ))}
        </View>
        <View style={hasTwoColumns && styles.planColumn}>
          <FuelPlanCard
            fields={planFields}
            isFeedingAll={values.feed === ALL_TANKS}
            tanks={tanks}
          />
        </View>
      </View>
      {isTablet || tanks.length === 1 ? <FuelNotes hasTankChoice={tanks.length > 1} /> : null}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", gap: GAPS.lg, marginRight: GAPS.md },
  columns: { flexDirection: "row" },
  tankColumn: { flex: 1 },
  planColumn: { width: PLAN_WIDTH_FRACTION },
});
