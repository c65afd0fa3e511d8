import { GoalProgress, TotalHours } from "@/components/flightLog/GoalProgress";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormSection } from "@/components/forms/FormSection";
import { useEditorForm, useFormValues } from "@/components/forms/useEditorForm";
import { getFlightLogHref } from "@/components/shell/routeHrefs";
import { AppText } from "@/components/ui/AppText";
import { createHoursForm } from "@/domain/flightLog/flightLogForms";
import { useFlightLog } from "@/hooks/useFlightLog";
import { HOURS_FORM_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";
import type { FlightLogSummary } from "@/types/flightLog";

interface HoursEditorProps {
  profile: AircraftProfile;
  summary: FlightLogSummary;
}

/** Edits the test-phase goal and the hours flown before the log, above a preview of the total. */
export function HoursEditor({ profile, summary }: HoursEditorProps) {
  const saveHourSettings = useFlightLog((state) => state.saveHourSettings);
  const definition = createHoursForm(summary);
  const form = useEditorForm(definition);
  const { goalHours = null, priorHours = null } = definition.readValidValues(useFormValues(form));
  const previewSummary = { ...summary, goalHours, priorHours };

  return (
    <EditorScreen
      defaultValues={definition.defaultValues}
      exitHref={getFlightLogHref(profile.id)}
      fields={definition.fields}
      form={form}
      onSave={(settings) => saveHourSettings(profile.id, settings)}
      title={TEXT.formatTitle(profile.name)}
    >
      <FormSection icon="flag-outline" title={TEXT.heading}>
        <FieldRow fields={definition.fields} />
        <AppText color="secondaryText" variant="caption">
          {TEXT.note}
        </AppText>
        <TotalHours summary={previewSummary} />
        <GoalProgress summary={previewSummary} />
      </FormSection>
    </EditorScreen>
  );
}
