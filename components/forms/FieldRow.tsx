import { type ReactNode, useRef, useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { useEditorContext } from "@/components/forms/editorContext";
import { FieldInput } from "@/components/forms/FieldInput";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";
import type { FormField } from "@/domain/aircraft/formFields";

/** Starts `indent` points in, beneath its input, and moves left as far as needed to fit one line. */
function FieldError({ path, indent }: { path: string; indent: number }) {
  const { getFieldState } = useFormContext();
  const { error } = getFieldState(path, useFormState());
  // An empty input shows its error inside itself.
  const isEmpty = useWatch({ name: path }) === "";
  if (error === undefined || isEmpty) {
    return null;
  }
  return (
    <View style={styles.error}>
      <View style={[styles.indent, { maxWidth: indent }]} />
      <AppIcon color="warningText" name="alert-circle" size={16} />
      <AppText
        aria-live="polite"
        color="warningText"
        role="alert"
        style={styles.errorText}
        variant="caption"
      >
        {error.message}
      </AppText>
    </View>
  );
}

interface FieldRowProps {
  fields: readonly FormField[];
  hasLabels?: boolean;
  /** Rendered before the inputs. */
  leading?: ReactNode;
  /** Rendered after the inputs. */
  trailing?: ReactNode;
}

/** Inputs of equal width side by side, with their errors beneath. */
export function FieldRow({ fields, hasLabels = true, leading, trailing }: FieldRowProps) {
  const rowRef = useRef<ViewInstance>(null);
  const { fieldGap } = useFormLayout();
  const { isolatedPath, onRowLayout } = useEditorContext();
  const [offsetsByLabel, setOffsetsByLabel] = useState<Record<string, number>>({});
  const isolatedField = fields.find(({ path }) => path === isolatedPath);

  return (
    <View onLayout={onRowLayout} ref={rowRef}>
      <View style={[styles.inputs, { gap: fieldGap }]}>
        {leading}
        {fields.map((field) => (
          <View
            key={field.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByLabel((offsets) => ({ ...offsets, [field.label]: layout.x }))
            }
            style={styles.cell}
          >
            {hasLabels ? <FieldLabel hint={field.hint} label={field.label} /> : null}
            <FieldInput field={field} rowRef={rowRef} />
          </View>
        ))}
        {trailing}
      </View>
      {(isolatedField ? [isolatedField] : fields).map(({ label, path }) => (
        <FieldError indent={offsetsByLabel[label] ?? 0} key={label} path={path} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: "row", alignItems: "flex-end" },
  cell: { flex: 1 },
  error: { flexDirection: "row", alignItems: "center", marginTop: GAPS.xs },
  indent: { flex: 1 },
  errorText: { flexShrink: 1, marginLeft: GAPS.xs },
});
