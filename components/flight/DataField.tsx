import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InstrumentText } from "@/components/ui/InstrumentText";
import type { ColorName } from "@/constants/palettes";

export interface DataFieldValue {
  title: string;
  value: string;
  unit?: string;
  color?: ColorName;
}

interface DataFieldProps extends DataFieldValue {
  scale: number;
  /** In canvas units. */
  valueSize: number;
  /** Follows the value on its line. */
  children?: ReactNode;
}

export function FieldTitle({ text, scale }: { text: string; scale: number }) {
  return (
    <InstrumentText color="overlaySecondaryText" size={12 * scale} style={styles.title}>
      {text}
    </InstrumentText>
  );
}

export function FieldValue({
  value,
  unit,
  color = "overlayText",
  scale,
  valueSize,
}: Omit<DataFieldProps, "title" | "children">) {
  return (
    <View style={[styles.value, { gap: 3 * scale }]}>
      <InstrumentText color={color} size={valueSize * scale}>
        {value}
      </InstrumentText>
      {unit === undefined ? null : (
        <InstrumentText color="overlaySecondaryText" size={12 * scale} weight="medium">
          {unit}
        </InstrumentText>
      )}
    </View>
  );
}

/** A title above a value, on glass. */
export function DataField({ title, children, ...valueProps }: DataFieldProps) {
  return (
    <View>
      <FieldTitle scale={valueProps.scale} text={title} />
      <View style={styles.valueLine}>
        <FieldValue {...valueProps} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { letterSpacing: 0.6 },
  value: { flexDirection: "row", alignItems: "baseline" },
  valueLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
