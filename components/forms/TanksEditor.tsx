import { useFieldArray } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import { CapacityPreview } from "@/components/forms/CapacityPreview";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FormSection } from "@/components/forms/FormSection";
import { TankRow } from "@/components/forms/TankRow";
import { UnreadRecordScreen } from "@/components/forms/UnreadRecordScreen";
import { useEditorForm, useFormValues } from "@/components/forms/useEditorForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { CautionPanel } from "@/components/ui/CautionPanel";
import { formatQuantity } from "@/domain/aircraft/fieldUnits";
import { MAX_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import { BLANK_TANK_ROW, createTanksForm } from "@/domain/aircraft/tanksForm";
import { calculateTotalFuelL, LOW_FUEL_PERCENT } from "@/domain/engine/fuel";
import { useAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { TANKS_FORM_TEXT as TEXT } from "@/i18n/formText";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { Aircraft } from "@/types/aircraft";

function TanksForm({ aircraft: { profile, tanks, tanksError } }: { aircraft: Aircraft }) {
  const saveTanks = useAircraft((state) => state.saveTanks);
  const { volumeUnit } = useDisplayUnits();
  const { isTablet } = useViewport();

  const definition = createTanksForm(tanks, volumeUnit);
  const { getRowFields, summarizeTanks } = definition;
  const form = useEditorForm(definition);
  const {
    fields: rows,
    append,
    move,
    remove,
  } = useFieldArray({ control: form.control, name: "tanks" });
  const summaries = summarizeTanks(useFormValues(form));
  const totalCapacityL = calculateTotalFuelL(summaries.map(({ capacityL }) => capacityL));

  // A move or a deletion changes the path of the focused input, so each blurs it first.
  function moveTank(index: number, targetIndex: number) {
    Keyboard.dismiss();
    move(index, targetIndex);
  }

  function deleteTank(index: number) {
    Keyboard.dismiss();
    remove(index);
  }

  return (
    <EditorScreen
      defaultValues={definition.defaultValues}
      fields={rows.flatMap(getRowFields)}
      form={form}
      onSave={(inputs) => saveTanks(profile.id, inputs)}
      title={TEXT.formatTitle(profile.name)}
    >
      {tanksError ? <CautionPanel {...STORAGE_TEXT.corrupt.tanks} /> : null}
      <FormSection
        icon="water-outline"
        title={
          totalCapacityL === null
            ? TEXT.heading
            : TEXT.formatTotalHeading(formatQuantity(totalCapacityL, volumeUnit))
        }
        unitKey="volumeUnit"
      >
        {rows.map((row, index) => (
          <TankRow
            fields={getRowFields(row, index)}
            index={index}
            key={row.id}
            onDelete={() => deleteTank(index)}
            onMove={(targetIndex) => moveTank(index, targetIndex)}
            tankCount={rows.length}
          />
        ))}
        {rows.length < MAX_TANK_COUNT ? (
          <ActionButton
            icon="add"
            label={TEXT.addTank}
            onPress={() => append(BLANK_TANK_ROW)}
            variant="outlined"
          />
        ) : null}
      </FormSection>
      {isTablet ? (
        <FormSection icon="eye-outline" title={TEXT.previewHeading}>
          <CapacityPreview tanks={summaries} unit={volumeUnit} />
        </FormSection>
      ) : null}
      <AppText color="secondaryText" style={styles.note} variant="caption">
        {TEXT.formatNote(LOW_FUEL_PERCENT)}
      </AppText>
    </EditorScreen>
  );
}

export function TanksEditor({ aircraft }: { aircraft: Aircraft }) {
  if (aircraft.tanksError === "rejected") {
    return (
      <UnreadRecordScreen recordName="tanks" title={TEXT.formatTitle(aircraft.profile.name)} />
    );
  }
  return <TanksForm aircraft={aircraft} />;
}

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});
