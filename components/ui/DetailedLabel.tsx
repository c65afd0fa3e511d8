import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";

interface DetailedLabelProps {
  title: string;
  detail: string;
}

/** A label above a caption. It fills the rest of a row that starts with an icon. */
export function DetailedLabel({ title, detail }: DetailedLabelProps) {
  return (
    <View style={styles.text}>
      <AppText variant="label">{title}</AppText>
      <AppText color="secondaryText" variant="caption">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: "center", gap: 2 },
});
