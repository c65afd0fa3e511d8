import { StyleSheet, View } from "react-native";
import { FuelButton, type FuelButtonProps } from "@/components/fuel/FuelButton";
import { FuelCaption, FuelText } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { AppIcon } from "@/components/ui/AppIcon";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";

const MAX_CONTENT_WIDTH = 380;

export interface FuelPrompt {
  title: string;
  detail: string;
  isFault: boolean;
  /** The first is the primary one. */
  actions: readonly FuelButtonProps[];
}

/** Takes the summary card's position while there is no estimate, and offers the next action. */
export function FuelPromptCard({ title, detail, isFault, actions }: FuelPrompt) {
  const { scale } = useFuelLayout();
  const iconFrame = { padding: 10 * scale, borderRadius: CORNER_RADII.panel * scale };
  const textFrame = { maxWidth: MAX_CONTENT_WIDTH * scale, lineHeight: 19 * scale };
  return (
    <Panel
      style={[
        styles.card,
        {
          padding: GAPS.lg * scale,
          gap: GAPS.sm * scale,
          borderRadius: CORNER_RADII.panel * scale,
        },
      ]}
    >
      <Panel
        border={isFault ? "cautionBand" : "accent"}
        fill={isFault ? "raisedPanel" : "accentPanel"}
        style={iconFrame}
      >
        <AppIcon
          color={isFault ? "cautionText" : "accent"}
          name={isFault ? "alert-circle-outline" : "water-outline"}
          size={28 * scale}
        />
      </Panel>
      <FuelText role="heading" size={20}>
        {title}
      </FuelText>
      <FuelCaption numberOfLines={4} style={[styles.detail, textFrame]}>
        {detail}
      </FuelCaption>
      <View style={[styles.actions, { gap: GAPS.sm * scale, marginTop: GAPS.xs * scale }]}>
        {actions.map((action, index) => (
          <FuelButton
            {...action}
            key={action.label}
            variant={index === 0 ? "primary" : "secondary"}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  detail: { textAlign: "center" },
  actions: { flexDirection: "row" },
});
