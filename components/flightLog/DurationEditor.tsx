import { StyleSheet, View } from "react-native";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormSection } from "@/components/forms/FormSection";
import { useEditorForm } from "@/components/forms/useEditorForm";
import { getFlightLogHref } from "@/components/shell/routeHrefs";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";
import { formatFlightDates, formatFlightTimes } from "@/domain/flightLog/flightFormat";
import { createDurationForm } from "@/domain/flightLog/flightLogForms";
import { getDurationMin, getRecordedDurationMin } from "@/domain/flightLog/flightLogRecords";
import { useFlightLog } from "@/hooks/useFlightLog";
import { DURATION_FORM_TEXT as TEXT } from "@/i18n/flightLogText";
import type { LoggedFlight } from "@/types/flightLog";

interface DurationEditorProps {
  profileId: string;
  flight: LoggedFlight;
  flightNumber: number;
}

export function DurationEditor({ profileId, flight, flightNumber }: DurationEditorProps) {
  const saveDuration = useFlightLog((state) => state.saveDuration);
  const definition = createDurationForm(getDurationMin(flight));
  const form = useEditorForm(definition);
  const { takeoff, landing, recordedDuration } = formatFlightTimes(flight);

  function enterRecordedDuration() {
    const { hours, minutes } = createDurationForm(getRecordedDurationMin(flight)).defaultValues;
    form.setValue("hours", hours, { shouldDirty: true });
    form.setValue("minutes", minutes, { shouldDirty: true });
  }

  return (
    <EditorScreen
      defaultValues={definition.defaultValues}
      exitHref={getFlightLogHref(profileId)}
      fields={definition.fields}
      form={form}
      onSave={(durationMin) => saveDuration(profileId, flight, durationMin)}
      title={TEXT.formatTitle(flightNumber)}
    >
      <FormSection icon="time-outline" title={formatFlightDates(flight).fullDate}>
        <FieldRow fields={definition.fields} />
        <View style={styles.recorded}>
          <AppText color="secondaryText" style={styles.recordedText} variant="caption">
            {TEXT.formatRecorded(recordedDuration, takeoff, landing)}
          </AppText>
          {flight.correctedDurationMin !== null && (
            <ActionButton
              icon="arrow-undo-outline"
              label={TEXT.useRecorded}
              onPress={enterRecordedDuration}
            />
          )}
        </View>
      </FormSection>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  recorded: { flexDirection: "row", alignItems: "center", gap: GAPS.md },
  recordedText: { flex: 1 },
});
