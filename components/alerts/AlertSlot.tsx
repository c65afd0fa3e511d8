import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { layOutAlertText } from "@/components/alerts/alertTextLayout";
import { measureTextWidth } from "@/components/drawing/text";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { TOUCH_TARGETS } from "@/constants/layout";
import { useAlerts } from "@/hooks/useAlerts";
import { useFlashPhase } from "@/hooks/useFlashPhase";
import { useIsPageVisible, usePager } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { ALERT_SLOT_TEXT as TEXT } from "@/i18n/alertText";
import type { RankedAlert } from "@/types/alerts";
import type { Rect } from "@/types/geometry";

/** Layout units. */
const CORNER_RADIUS = 12;
const TEXT_PADDING = 9;
const BADGE = { width: 26, height: 26, margin: 5, radius: 8, textSize: 14 };
const EDGE_WIDTH = 2;
const LINE_HEIGHT_RATIO = 1.08;
const DIMMED_FILL_OPACITY = 0.55;

const LEVEL_COLORS = {
  warning: {
    fill: "warningFill",
    edge: "overlayWarningBand",
    textOnFill: "textOnWarning",
    text: "overlayWarning",
  },
  caution: {
    fill: "cautionFill",
    edge: "cautionFill",
    textOnFill: "textOnCaution",
    text: "overlayCaution",
  },
} as const;

interface AlertSlotProps {
  /** In layout units. The touch target extends below it. */
  rect: Rect;
  scale: number;
}

interface AlertMessageProps extends AlertSlotProps {
  alert: RankedAlert;
  otherCount: number;
}

/** Filled until acknowledged. The fill of a warning flashes between a steady edge and text. */
function AlertBackground({ alert, scale }: Pick<AlertMessageProps, "alert" | "scale">) {
  const palette = usePalette();
  const colors = LEVEL_COLORS[alert.level];
  const isVisible = useIsPageVisible("flight");
  const isFlashOn = useFlashPhase(isVisible && alert.level === "warning" && !alert.isAcknowledged);
  const flashStyle = useAnimatedStyle(() => ({
    opacity: isFlashOn.get() ? 1 : DIMMED_FILL_OPACITY,
  }));
  const shapeStyle = [StyleSheet.absoluteFill, { borderRadius: CORNER_RADIUS * scale }];
  const edgeColor = palette[alert.isAcknowledged ? colors.text : colors.edge];
  return (
    <>
      {alert.isAcknowledged ? null : (
        <Animated.View
          style={[shapeStyle, { backgroundColor: palette[colors.fill] }, flashStyle]}
          testID="alert-fill"
        />
      )}
      <View style={[shapeStyle, { borderColor: edgeColor, borderWidth: EDGE_WIDTH * scale }]} />
    </>
  );
}

function AlertMessage({ alert, otherCount, rect, scale }: AlertMessageProps) {
  const palette = usePalette();
  const tools = useDrawingTools();
  const colors = LEVEL_COLORS[alert.level];
  const trailingWidth = otherCount > 0 ? BADGE.width + 2 * BADGE.margin : TEXT_PADDING;
  const { text, size } = layOutAlertText(
    alert.text,
    rect.width - TEXT_PADDING - trailingWidth,
    (line) => measureTextWidth(tools, line, { size: 1 })
  );
  const messageStyle = {
    minWidth: rect.width * scale,
    height: rect.height * scale,
    paddingLeft: TEXT_PADDING * scale,
    paddingRight: otherCount > 0 ? 0 : TEXT_PADDING * scale,
    borderRadius: CORNER_RADIUS * scale,
    backgroundColor: palette.overlayBackground,
  };
  const badgeStyle = {
    minWidth: BADGE.width * scale,
    height: BADGE.height * scale,
    marginHorizontal: BADGE.margin * scale,
    borderRadius: BADGE.radius * scale,
    backgroundColor: palette[alert.isAcknowledged ? "overlayTrack" : "overlayBackground"],
  };
  return (
    <View style={[styles.message, messageStyle]}>
      <AlertBackground alert={alert} scale={scale} />
      <InstrumentText
        color={alert.isAcknowledged ? colors.text : colors.textOnFill}
        numberOfLines={2}
        size={size * scale}
        style={[styles.text, { lineHeight: size * scale * LINE_HEIGHT_RATIO }]}
      >
        {text}
      </InstrumentText>
      {otherCount > 0 && (
        <View style={[styles.badge, badgeStyle]}>
          <InstrumentText color={colors.text} size={BADGE.textSize * scale}>
            {TEXT.formatOtherCount(otherCount)}
          </InstrumentText>
        </View>
      )}
    </View>
  );
}

function formatAccessibilityValue({ level, isAcknowledged }: RankedAlert, otherCount: number) {
  return [
    TEXT.levels[level],
    isAcknowledged && TEXT.acknowledged,
    otherCount > 0 && TEXT.formatAccessibilityCount(otherCount),
  ]
    .filter(Boolean)
    .join(", ");
}

/** The most urgent alert and the count of the others. A tap acknowledges it and opens its page. */
export function AlertSlot({ rect, scale }: AlertSlotProps) {
  const { showPage } = usePager();
  const [alert, ...otherAlerts] = useAlerts((state) => state.rankedAlerts);
  const acknowledgeAlert = useAlerts((state) => state.acknowledgeAlert);
  if (alert === undefined) {
    return null;
  }

  function openAlert({ id, page }: RankedAlert) {
    acknowledgeAlert(id);
    if (page !== null) {
      showPage(page);
    }
  }

  return (
    <View
      aria-live="assertive"
      style={[styles.slot, { left: rect.x * scale, top: rect.y * scale }]}
    >
      <TapTarget
        accessibilityHint={TEXT.hints[alert.page ?? "none"]}
        aria-valuetext={formatAccessibilityValue(alert, otherAlerts.length)}
        key={alert.id}
        label={alert.text.replace("\n", " ")}
        onTap={() => openAlert(alert)}
        pressedStyle={PRESSED_STYLE}
        style={{ minHeight: TOUCH_TARGETS.inFlight * scale }}
      >
        <AlertMessage alert={alert} otherCount={otherAlerts.length} rect={rect} scale={scale} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute" },
  message: { flexDirection: "row", alignItems: "center" },
  text: { flexGrow: 1, textAlign: "center" },
  badge: { alignItems: "center", justifyContent: "center" },
});
