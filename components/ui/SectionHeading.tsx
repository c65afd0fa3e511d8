import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText color="secondaryText" role="heading" style={styles.heading} variant="overline">
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: GAPS.sm, marginLeft: GAPS.xs },
});
