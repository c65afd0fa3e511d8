import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";

export function FieldLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {hint ? (
        <AppText color="secondaryText" variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: GAPS.xs,
    marginBottom: GAPS.xs,
  },
});
