import { StyleSheet, View } from "react-native";
import { CylinderCountField } from "@/components/forms/CylinderCountField";
import { EditorScreen } from "@/components/forms/EditorScreen";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormSection } from "@/components/forms/FormSection";
import { LabelledBandBar } from "@/components/forms/LabelledBandBar";
import { SpeedLegend } from "@/components/forms/SpeedLegend";
import { useEditorForm, useFormValues } from "@/components/forms/useEditorForm";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { createAircraftForm } from "@/domain/aircraft/aircraftForm";
import { buildBandScale, SPEED_BAR } from "@/domain/aircraft/bandScale";
import { useAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { AIRCRAFT_FORM_TEXT as TEXT } from "@/i18n/formText";
import type { AircraftProfile } from "@/types/aircraft";

const SIDE_BY_SIDE_MIN_WIDTH = 630;
const SINGLE_SPEED_ROW_MIN_WIDTH = 940;

/** Edits `profile`, or creates a profile if it is null. */
export function AircraftEditor({ profile }: { profile: AircraftProfile | null }) {
  const createProfile = useAircraft((state) => state.createProfile);
  const updateProfile = useAircraft((state) => state.updateProfile);
  const { speedUnit } = useDisplayUnits();
  const { isTablet, isNarrow, scaledWidth, sectionGap } = useFormLayout();

  const definition = createAircraftForm(profile, speedUnit);
  const { identityFields, speedFields, readValidSpeeds } = definition;
  const form = useEditorForm(definition);
  const speeds = readValidSpeeds(useFormValues(form));
  const preview = buildBandScale(SPEED_BAR, speeds);

  const isSideBySide = !isTablet && scaledWidth >= SIDE_BY_SIDE_MIN_WIDTH;
  const hasSingleSpeedRow = isTablet && scaledWidth >= SINGLE_SPEED_ROW_MIN_WIDTH;
  const wrappedColumnCount = isNarrow ? 2 : 3;
  const bandBar = <LabelledBandBar hasFlapLabels preview={preview} unit={speedUnit} />;

  return (
    <EditorScreen
      defaultValues={definition.defaultValues}
      fields={[...identityFields, ...speedFields]}
      form={form}
      onSave={(input) => (profile ? updateProfile(profile.id, input) : createProfile(input))}
      title={profile ? TEXT.editTitle : TEXT.createTitle}
    >
      <View style={[isSideBySide && styles.columns, { gap: sectionGap }]}>
        <FormSection
          icon="aircraft"
          style={isSideBySide && styles.identityColumn}
          title={TEXT.identityHeading}
        >
          {isSideBySide || isNarrow ? (
            <>
              <FieldGrid columnCount={1} fields={identityFields} />
              <CylinderCountField />
            </>
          ) : (
            <FieldRow
              fields={identityFields}
              trailing={<CylinderCountField style={styles.inlineCylinders} />}
            />
          )}
        </FormSection>
        <FormSection
          icon="speedometer-outline"
          style={isSideBySide && styles.speedsColumn}
          title={TEXT.speedsHeading}
          unitKey="speedUnit"
        >
          <FieldGrid
            columnCount={hasSingleSpeedRow ? speedFields.length : wrappedColumnCount}
            fields={speedFields}
          />
          {isTablet ? null : <View style={styles.inlinePreview}>{bandBar}</View>}
        </FormSection>
      </View>
      {isTablet ? (
        <FormSection icon="eye-outline" title={TEXT.previewHeading}>
          {bandBar}
          <SpeedLegend isSingleRow={hasSingleSpeedRow} preview={preview} unit={speedUnit} />
        </FormSection>
      ) : null}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  identityColumn: { width: "31%" },
  speedsColumn: { flex: 1 },
  inlinePreview: { marginTop: "auto" },
  inlineCylinders: { width: 192 },
});
