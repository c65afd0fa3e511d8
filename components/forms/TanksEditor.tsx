import { useFieldArray, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { CapacityPreview } from "@/components/forms/CapacityPreview";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FormSection } from "@/components/forms/FormSection";
import { TankRow } from "@/components/forms/TankRow";
import { useEditorForm } from "@/components/forms/useEditorForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { MAX_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import { BLANK_TANK_ROW, createTanksForm } from "@/domain/aircraft/tanksForm";
import { useAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { TANKS_FORM_TEXT as TEXT } from "@/i18n/formText";
import type { Aircraft } from "@/types/aircraft";

export function TanksEditor({ aircraft: { profile, tanks } }: { aircraft: Aircraft }) {
  const saveTanks = useAircraft((state) => state.saveTanks);
  const { volumeUnit } = useDisplayUnits();

  const definition = createTanksForm(tanks, volumeUnit);
  const { getRowFields, summarizeTanks } = definition;
  const form = useEditorForm(definition);
  const {
    fields: rows,
    append,
    move,
    remove,
  } = useFieldArray({ control: form.control, name: "tanks" });
  const summaries = useWatch({ control: form.control, compute: summarizeTanks });

  // A move or a deletion changes the path of the focused input, so each ends the editing first.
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
      fields={rows.flatMap((_, index) => getRowFields(index))}
      form={form}
      onSave={(inputs) => saveTanks(profile.id, inputs)}
      title={TEXT.formatTitle(profile.name)}
    >
      <FormSection
        hint={TEXT.channelHint}
        icon="water-outline"
        title={TEXT.formatHeading(rows.length, MAX_TANK_COUNT)}
      >
        {rows.map((row, index) => (
          <TankRow
            fields={getRowFields(index)}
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
      <CapacityPreview tanks={summaries} unit={volumeUnit} />
    </EditorScreen>
  );
}
