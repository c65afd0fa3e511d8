import { EditorScreen } from "@/components/forms/EditorScreen";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { FormSection } from "@/components/forms/FormSection";
import { LabelledBandBar } from "@/components/forms/LabelledBandBar";
import { UnreadRecordScreen } from "@/components/forms/UnreadRecordScreen";
import { useEditorForm, useFormValues } from "@/components/forms/useEditorForm";
import { useFormLayout } from "@/components/forms/useFormLayout";
import type { IconName } from "@/components/ui/AppIcon";
import { CautionPanel } from "@/components/ui/CautionPanel";
import {
  type BandScale,
  buildBandScale,
  OIL_PRESSURE_BAR,
  OIL_TEMPERATURE_BAR,
} from "@/domain/aircraft/bandScale";
import type { FormField } from "@/domain/aircraft/formFields";
import { createLimitsForm } from "@/domain/aircraft/limitsForm";
import { useAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { LIMITS_FORM_TEXT as TEXT } from "@/i18n/formText";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { Aircraft } from "@/types/aircraft";
import type { DisplayUnits } from "@/types/settings";

interface LimitsSection {
  title: string;
  icon: IconName;
  unitKey: keyof DisplayUnits;
  fields: FormField[];
  preview?: BandScale;
}

function LimitsForm({ aircraft: { profile, limits, limitsError } }: { aircraft: Aircraft }) {
  const saveLimits = useAircraft((state) => state.saveLimits);
  const units = useDisplayUnits();
  const columnCount = useFormLayout().isNarrow ? 2 : 4;

  const definition = createLimitsForm(limits, units);
  const { fields, readValidLimits } = definition;
  const form = useEditorForm(definition);
  const validLimits = readValidLimits(useFormValues(form));

  const sections: LimitsSection[] = [
    {
      title: TEXT.maximumsHeading,
      icon: "speedometer-outline",
      unitKey: "temperatureUnit",
      fields: [fields.rpmRedline, fields.coolantMax, fields.egtMax, fields.chtMax],
    },
    {
      title: TEXT.oilPressureHeading,
      icon: "water-outline",
      unitKey: "pressureUnit",
      fields: [
        fields.oilPressMin,
        fields.oilPressGreenLo,
        fields.oilPressGreenHi,
        fields.oilPressMax,
      ],
      preview: buildBandScale(OIL_PRESSURE_BAR, validLimits),
    },
    {
      title: TEXT.oilTemperatureHeading,
      icon: "thermometer-outline",
      unitKey: "temperatureUnit",
      fields: [fields.oilTempMin, fields.oilTempGreenLo, fields.oilTempGreenHi, fields.oilTempMax],
      preview: buildBandScale(OIL_TEMPERATURE_BAR, validLimits),
    },
  ];

  return (
    <EditorScreen
      defaultValues={definition.defaultValues}
      fields={sections.flatMap((section) => section.fields)}
      form={form}
      onSave={(input) => saveLimits(profile.id, input)}
      title={TEXT.formatTitle(profile.name)}
    >
      {limitsError ? <CautionPanel {...STORAGE_TEXT.corrupt.limits} /> : null}
      {sections.map(({ title, icon, unitKey, fields: sectionFields, preview }) => (
        <FormSection icon={icon} key={title} title={title} unitKey={unitKey}>
          <FieldGrid columnCount={columnCount} fields={sectionFields} />
          {preview ? <LabelledBandBar preview={preview} unit={units[unitKey]} /> : null}
        </FormSection>
      ))}
    </EditorScreen>
  );
}

export function LimitsEditor({ aircraft }: { aircraft: Aircraft }) {
  if (aircraft.limitsError === "rejected") {
    return (
      <UnreadRecordScreen recordName="limits" title={TEXT.formatTitle(aircraft.profile.name)} />
    );
  }
  return <LimitsForm aircraft={aircraft} />;
}
