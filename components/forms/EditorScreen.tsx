import type { Href } from "expo-router";
import type { ReactNode } from "react";
import {
  type FieldErrors,
  type FieldValues,
  FormProvider,
  get,
  type UseFormReturn,
  useFormContext,
  useFormState,
} from "react-hook-form";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { ExitDialog } from "@/components/forms/ExitDialog";
import { EditorContext } from "@/components/forms/editorContext";
import { KeyboardControls } from "@/components/forms/KeyboardControls";
import { useEditorExit } from "@/components/forms/useEditorExit";
import { useFieldNavigation } from "@/components/forms/useFieldNavigation";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { useLiveValidation } from "@/components/forms/useLiveValidation";
import { useSaveState } from "@/components/forms/useSaveState";
import { type RowRef, useScrollRowIntoView } from "@/components/forms/useScrollRowIntoView";
import { useUnitChange } from "@/components/forms/useUnitChange";
import { ActionButton } from "@/components/ui/ActionButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { FormField } from "@/domain/aircraft/formFields";
import { EDITOR_TEXT } from "@/i18n/formText";

/** With less height than this above the keyboard, only the edited row fits. */
const MULTI_ROW_MIN_HEIGHT = 200;

interface EditorScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The stored record as form values, in the current units. */
  defaultValues: NoInfer<Values>;
  /** Every input, in reading order. */
  fields: readonly FormField[];
  /** Resolves to false if the write failed; the editor then stays open with its values. */
  onSave: (output: Output) => Promise<boolean>;
  /** The screen that the editor closes to; defaults to the pager. */
  exitHref?: Href;
  isSheet?: boolean;
  /** Shown beside Save while no field is being edited. */
  headerContent?: ReactNode;
  children: ReactNode;
}

function EditorFrame<Values extends FieldValues, Output>({
  title,
  form,
  defaultValues,
  fields,
  onSave,
  exitHref = "/",
  isSheet,
  headerContent,
  children,
}: EditorScreenProps<Values, Output>) {
  const { setFocus } = useFormContext();
  const { isDirty } = useFormState();
  const { sectionGap, contentPadding } = useFormLayout();
  const { isConfirming, requestClose, forceClose, cancelClose } = useEditorExit(isDirty, exitHref);
  const {
    scrollViewRef,
    contentRef,
    scrollViewProps,
    visibleHeight,
    trackRow,
    scrollToTrackedRow,
  } = useScrollRowIntoView();
  const navigation = useFieldNavigation(fields);
  const validateOnBlur = useLiveValidation(fields);
  useUnitChange(fields, defaultValues);
  const { isSaving, saveOutput } = useSaveState((output: Output) => {
    navigation.stopEditing();
    return onSave(output);
  }, forceClose);

  function focusFirstError(errors: FieldErrors) {
    const invalidField = fields.find(({ path }) => get(errors, path));
    if (invalidField) {
      setFocus(invalidField.path);
      // A field that already has the focus emits no focus event, and may be scrolled out of view.
      scrollToTrackedRow();
    }
  }

  function submitForm() {
    form.handleSubmit(saveOutput, focusFirstError)();
  }

  const isolatedField = visibleHeight < MULTI_ROW_MIN_HEIGHT ? navigation.activeField : undefined;
  const editor = {
    isSaving,
    isolatedPath: isolatedField?.path ?? null,
    lastFieldPath: fields.at(-1)?.path,
    onFieldFocus(path: string, rowRef: RowRef) {
      navigation.startEditing(path);
      trackRow(rowRef);
    },
    onFieldBlur() {
      trackRow(null);
      validateOnBlur();
    },
    onFieldSubmit: () => navigation.moveFocus(1),
    onRowLayout: scrollToTrackedRow,
  };

  return (
    // Android needs `padding` too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader isSheet={isSheet} onBack={requestClose} title={isolatedField?.name ?? title}>
        {navigation.activeField ? <KeyboardControls navigation={navigation} /> : headerContent}
        <ActionButton
          isBusy={isSaving}
          label={isSaving ? EDITOR_TEXT.saving : EDITOR_TEXT.save}
          onPress={submitForm}
          style={styles.saveButton}
          variant="primary"
        />
      </ScreenHeader>
      <ScrollView
        {...scrollViewProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        ref={scrollViewRef}
        testID="editor-scroll-view"
      >
        <View
          collapsable={false}
          ref={contentRef}
          style={[contentPadding, { gap: sectionGap }, isSaving && styles.locked]}
        >
          <EditorContext value={editor}>{children}</EditorContext>
        </View>
      </ScrollView>
      {isConfirming ? (
        <ExitDialog isSaving={isSaving} onCancel={cancelClose} onConfirm={forceClose} />
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The frame that all editors share: header, Save, keyboard handling and the exit confirmation. */
export function EditorScreen<Values extends FieldValues, Output>(
  props: EditorScreenProps<Values, Output>
) {
  return (
    <FormProvider {...props.form}>
      <EditorFrame {...props} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  locked: { pointerEvents: "none" },
  saveButton: { minWidth: 112 },
});
