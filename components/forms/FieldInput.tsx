import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { useEditorContext } from "@/components/forms/editorContext";
import { INPUT_KIND_PROPS } from "@/components/forms/inputKindProps";
import { useFormLayout } from "@/components/forms/useFormLayout";
import type { RowRef } from "@/components/forms/useScrollRowIntoView";
import { AppText } from "@/components/ui/AppText";
import { useInputThemeProps } from "@/components/ui/useInputThemeProps";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { getUnitSymbol } from "@/domain/aircraft/fieldUnits";
import type { FormField } from "@/domain/aircraft/formFields";
import { usePalette } from "@/hooks/usePalette";

/** The content of an empty input: its error, or else its placeholder. */
function EmptyInputText({
  errorMessage,
  placeholder,
}: {
  errorMessage?: string;
  placeholder?: string;
}) {
  const hasError = errorMessage !== undefined;
  return (
    <AppText
      color={hasError ? "warningText" : "staleText"}
      numberOfLines={1}
      role={hasError ? "alert" : undefined}
      style={styles.emptyText}
      variant="caption"
    >
      {errorMessage ?? placeholder}
    </AppText>
  );
}

/** A text input with its unit, bound to `field.path` of the surrounding form. */
export function FieldInput({ field, rowRef }: { field: FormField; rowRef: RowRef }) {
  const { path, name, inputKind, unit, placeholder } = field;
  const palette = usePalette();
  const themeProps = useInputThemeProps();
  const { controlHeight } = useFormLayout();
  const { isSaving, lastFieldPath, onFieldFocus, onFieldBlur, onFieldSubmit } = useEditorContext();
  const {
    field: { ref: registerInput, value },
    fieldState: { error },
  } = useController({ name: path });
  const { setValue } = useFormContext();
  const [isFocused, setIsFocused] = useState(false);
  const [unitWidth, setUnitWidth] = useState(0);

  const unitSymbol = unit && getUnitSymbol(unit);
  const validColor = isFocused ? palette.accent : palette.outline;
  const borderColor = error ? palette.warningBand : validColor;

  return (
    <View>
      <TextInput
        accessibilityHint={error?.message ?? unitSymbol}
        aria-label={name}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        editable={!isSaving}
        onBlur={() => {
          setIsFocused(false);
          onFieldBlur();
        }}
        onChangeText={(text) => setValue(path, text, { shouldDirty: true, shouldTouch: true })}
        onFocus={() => {
          setIsFocused(true);
          onFieldFocus(path, rowRef);
        }}
        onSubmitEditing={onFieldSubmit}
        ref={registerInput}
        returnKeyType={path === lastFieldPath ? "done" : "next"}
        spellCheck={false}
        style={[
          styles.input,
          {
            minHeight: controlHeight,
            paddingRight: GAPS.md + unitWidth,
            color: unit ? palette.accent : palette.primaryText,
            backgroundColor: palette.screen,
            borderColor,
            outlineColor: borderColor,
            outlineWidth: isFocused ? OUTLINE_WIDTH : 0,
          },
        ]}
        submitBehavior="submit"
        value={value}
        {...themeProps}
        {...INPUT_KIND_PROPS[inputKind]}
      />
      <View style={styles.overlay}>
        {value === "" ? (
          <EmptyInputText errorMessage={error?.message} placeholder={placeholder} />
        ) : null}
        {unitSymbol ? (
          <AppText
            aria-hidden
            color="secondaryText"
            onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
            variant="caption"
          >
            {unitSymbol}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.numeral,
    paddingLeft: GAPS.md,
    paddingVertical: GAPS.xs,
    borderRadius: CORNER_RADII.control,
    borderWidth: OUTLINE_WIDTH,
    outlineStyle: "solid",
  },
  overlay: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: GAPS.md,
    paddingRight: GAPS.sm,
    pointerEvents: "none",
  },
  emptyText: { flex: 1, marginLeft: GAPS.xs },
});
