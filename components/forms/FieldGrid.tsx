import { StyleSheet, View } from "react-native";
import { FieldRow } from "@/components/forms/FieldRow";
import type { FormField } from "@/domain/aircraft/formFields";

interface FieldGridProps {
  fields: readonly FormField[];
  columnCount: number;
}

/** Splits `fields` into rows of `columnCount`. A shorter last row ends with one empty cell. */
export function FieldGrid({ fields, columnCount }: FieldGridProps) {
  const rows = Array.from({ length: Math.ceil(fields.length / columnCount) }, (_, rowIndex) =>
    fields.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
  return rows.map((rowFields) => (
    <FieldRow
      fields={rowFields}
      key={rowFields[0]?.path}
      trailing={rowFields.length < columnCount ? <View style={styles.emptyCell} /> : null}
    />
  ));
}

const styles = StyleSheet.create({
  emptyCell: { flex: 1 },
});
