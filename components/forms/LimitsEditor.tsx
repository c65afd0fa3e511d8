import { useWatch } from "react-hook-form";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { FormSection } from "@/components/forms/FormSection";
import { LabelledBandBar } from "@/components/forms/LabelledBandBar";
import { useEditorForm } from "@/components/forms/useEditorForm";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { createLimitsForm } from "@/domain/aircraft/limitsForm";
import {
  buildBandPreview,
  OIL_PRESSURE_BAR,
  OIL_TEMPERATURE_BAR,
} from "@/domain/aircraft/previewBands";
import { useAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { EDITOR_TEXT, LIMITS_FORM_TEXT as TEXT } from "@/i18n/formText";
import type { Aircraft } from "@/types/aircraft";

export function LimitsEditor({ aircraft: { profile, limits } }: { aircraft: Aircraft }) {
  const saveLimits = useAircraft((state) => state.saveLimits);
  const units = useDisplayUnits();
  const columnCount = useFormLayout().isNarrow ? 2 : 4;

  const definition = createLimitsForm(limits, units);
  const { fields, readValidLimits } = definition;
  const form = useEditorForm(definition);
  const validLimits = useWatch({ control: form.control, compute: readValidLimits });

  const maximumFields = [fields.rpmRedline, fields.coolantMax, fields.egtMax, fields.chtMax];
  const pressureFields = [
    fields.oilPressMin,
    fields.oilPressGreenLo,
    fields.oilPressGreenHi,
    fields.oilPressMax,
  ];
  const temperatureFields = [
    fields.oilTempMin,
    fields.oilTempGreenLo,
    fields.oilTempGreenHi,
    fields.oilTempMax,
  ];

  return (
    <EditorScreen
      fields={[...maximumFields, ...pressureFields, ...temperatureFields]}
      form={form}
      onSave={(input) => saveLimits(profile.id, input)}
      title={TEXT.formatTitle(profile.name)}
    >
      <FormSection
        hint={EDITOR_TEXT.formatUnitHint(units.temperatureUnit)}
        icon="speedometer-outline"
        title={TEXT.maximumsHeading}
      >
        <FieldGrid columnCount={columnCount} fields={maximumFields} />
      </FormSection>
      <FormSection
        hint={EDITOR_TEXT.formatUnitHint(units.pressureUnit)}
        icon="water-outline"
        title={TEXT.oilPressureHeading}
      >
        <FieldGrid columnCount={columnCount} fields={pressureFields} />
        <LabelledBandBar
          preview={buildBandPreview(OIL_PRESSURE_BAR, validLimits)}
          unit={units.pressureUnit}
        />
      </FormSection>
      <FormSection
        hint={EDITOR_TEXT.formatUnitHint(units.temperatureUnit)}
        icon="thermometer-outline"
        title={TEXT.oilTemperatureHeading}
      >
        <FieldGrid columnCount={columnCount} fields={temperatureFields} />
        <LabelledBandBar
          preview={buildBandPreview(OIL_TEMPERATURE_BAR, validLimits)}
          unit={units.temperatureUnit}
        />
      </FormSection>
    </EditorScreen>
  );
}
