import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { BUTTON_VARIANT_COLORS, type ButtonVariant } from "@/components/ui/ActionButton";
import { AppPressable } from "@/components/ui/AppPressable";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";

export interface BannerAction {
  label: string;
  variant: ButtonVariant;
  onPress: () => void;
}

interface InstrumentBannerProps {
  title: string;
  detail: string;
  border: ColorName;
  actions: readonly BannerAction[];
  /** Points per canvas unit of the page. */
  scale: number;
  style: StyleProp<ViewStyle>;
}

/** The touch target spans the banner's height, beyond the visible button. */
function BannerButton({ action, scale }: { action: BannerAction; scale: number }) {
  const colors = BUTTON_VARIANT_COLORS[action.variant];
  return (
    <AppPressable
      aria-label={action.label}
      onPress={() => action.onPress()}
      role="button"
      style={({ pressed }) => [
        { paddingVertical: GAPS.xs * scale, paddingRight: GAPS.xs * scale },
        pressed && PRESSED_STYLE,
      ]}
    >
      <Panel
        border={colors.border}
        fill={colors.fill}
        style={[styles.button, { paddingHorizontal: GAPS.md * scale, borderRadius: 10 * scale }]}
      >
        <InstrumentText color={colors.text} size={15 * scale}>
          {action.label}
        </InstrumentText>
      </Panel>
    </AppPressable>
  );
}

/** Explains why an instrument page has no data, with the actions that restore it. */
export function InstrumentBanner({
  title,
  detail,
  border,
  actions,
  scale,
  style,
}: InstrumentBannerProps) {
  return (
    <Panel
      border={border}
      role="alert"
      style={[styles.banner, { borderRadius: CORNER_RADII.panel * scale }, style]}
      topFill="raisedPanel"
    >
      <View style={[styles.message, { paddingLeft: GAPS.md * scale }]}>
        <InstrumentText size={16 * scale}>{title}</InstrumentText>
        <InstrumentText color="secondaryText" size={13 * scale} weight="medium">
          {detail}
        </InstrumentText>
      </View>
      {actions.map((action) => (
        <BannerButton action={action} key={action.label} scale={scale} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", minHeight: TOUCH_TARGETS.inFlight },
  message: { flex: 1, justifyContent: "center", paddingRight: GAPS.xs },
  button: { flex: 1, justifyContent: "center" },
});
