import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Keyboard, StyleSheet, View, type ViewInstance } from "react-native";
import { useEditorContext } from "@/components/forms/editorContext";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { FieldRow } from "@/components/forms/FieldRow";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { SegmentedControl, type SegmentOption } from "@/components/ui/SegmentedControl";
import { GAPS } from "@/constants/layout";
import type { FormField } from "@/domain/aircraft/formFields";
import type { SizedTank } from "@/domain/fuel/fuelEntry";
import {
  ALL_TANKS,
  type FuelFormValues,
  REMINDER_OFF,
  REMINDER_OPTIONS_MIN,
} from "@/domain/fuel/fuelForm";
import { SET_FUEL_TEXT as TEXT } from "@/i18n/setFuelText";

const MAX_UNSCROLLED_TANK_COUNT = 2;
const REMINDER_OPTIONS = [
  { value: REMINDER_OFF, label: TEXT.reminder.off },
  ...REMINDER_OPTIONS_MIN.map((timeMin) => ({ value: String(timeMin), label: String(timeMin) })),
];

function PlanSection({ children }: PropsWithChildren) {
  const { isTablet } = useFormLayout();
  return <View style={[styles.section, isTablet && styles.tabletSection]}>{children}</View>;
}

interface ChoiceSectionProps {
  path: "feed" | "reminder";
  label: string;
  hint?: string;
  options: readonly SegmentOption<string>[];
}

function ChoiceSection({ path, label, hint, options }: ChoiceSectionProps) {
  const { setValue } = useFormContext<FuelFormValues>();
  const { field, fieldState, formState } = useController<FuelFormValues, typeof path>({
    name: path,
  });
  const { onFieldFocus } = useEditorContext();
  const rowRef = useRef<ViewInstance>(null);
  const { errors, submitCount } = formState;

  // A failed Save focuses an invalid input. A choice has no input, so it scrolls itself into view.
  const scrollToError = useEffectEvent(() => {
    if (Object.keys(errors).join() === path) {
      Keyboard.dismiss();
      onFieldFocus(path, rowRef);
    }
  });
  useEffect(() => {
    if (submitCount > 0) {
      scrollToError();
    }
  }, [submitCount]);

  return (
    <View collapsable={false} ref={rowRef}>
      <Divider />
      <PlanSection>
        {fieldState.error ? (
          <AppText color="warningText" role="alert" style={styles.error} variant="label">
            {fieldState.error.message}
          </AppText>
        ) : (
          <FieldLabel hint={hint} label={label} />
        )}
        <SegmentedControl
          accessibilityLabel={label}
          onSelect={(value) => setValue(path, value, { shouldDirty: true, shouldValidate: true })}
          options={options}
          selectedValue={field.value}
        />
      </PlanSection>
    </View>
  );
}

interface FuelPlanCardProps {
  tanks: readonly SizedTank[];
  /** The burn and the reserve. */
  fields: readonly FormField[];
  isFeedingAll: boolean;
}

/** Tanks that feed together have no reminder. */
function FeedSections({ tanks, isFeedingAll }: Omit<FuelPlanCardProps, "fields">) {
  const feedOptions = [
    ...tanks.map(({ id, name }) => ({ value: id, label: name })),
    { value: ALL_TANKS, label: TEXT.feed.all },
  ];
  return (
    <>
      <ChoiceSection label={TEXT.feed.label} options={feedOptions} path="feed" />
      {isFeedingAll ? (
        <>
          <Divider />
          <PlanSection>
            <AppText color="secondaryText" variant="caption">
              {TEXT.feed.allNote}
            </AppText>
          </PlanSection>
        </>
      ) : (
        <ChoiceSection
          hint={TEXT.reminder.hint}
          label={TEXT.reminder.label}
          options={REMINDER_OPTIONS}
          path="reminder"
        />
      )}
    </>
  );
}

export function FuelPlanCard({ tanks, fields, isFeedingAll }: FuelPlanCardProps) {
  return (
    <Panel style={tanks.length <= MAX_UNSCROLLED_TANK_COUNT && styles.fullHeight}>
      <PlanSection>
        <FieldRow fields={fields} />
      </PlanSection>
      {tanks.length > 1 ? <FeedSections isFeedingAll={isFeedingAll} tanks={tanks} /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1, justifyContent: "space-evenly" },
  section: { paddingHorizontal: 10, paddingTop: GAPS.sm, paddingBottom: 10 },
  tabletSection: { paddingHorizontal: GAPS.xl, paddingTop: GAPS.lg, paddingBottom: 20 },
  error: { marginBottom: GAPS.xs },
});
