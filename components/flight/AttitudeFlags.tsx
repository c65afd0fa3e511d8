import { StyleSheet, View } from "react-native";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { InstrumentButton } from "@/components/flight/InstrumentButton";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import { InstrumentText } from "@/components/ui/InstrumentText";
import type { AttitudeFlag } from "@/domain/flight/flightReadings";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { useMountFaultHelp } from "@/hooks/useMountFaultHelp";
import { usePalette } from "@/hooks/usePalette";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT } from "@/i18n/flightText";
import { MOUNT_TEXT } from "@/i18n/mountText";
import { getAbsoluteStyle, getRectCenter } from "@/utils/geometry";

const STATUS_COLORS = {
  aligning: { fill: "overlayBackground", border: "overlayCaution", title: "overlayCaution" },
  failed: { fill: "warningFill", border: "textOnWarning", title: "textOnWarning" },
} as const;
const STATUS_SIZE = { width: 184, height: 60 };
const HINT_SIZE = { width: 256, height: 28 };

/** Replaces the horizon. `failed` lies on the centre of the red X. */
function AttitudeStatus({
  layout,
  status,
}: {
  layout: FlightLayout;
  status: "aligning" | "failed";
}) {
  const { scale } = layout;
  const center = getRectCenter(layout.attitudeStatus);
  const colors = STATUS_COLORS[status];
  const { title, detail } = FLIGHT_TEXT.attitudeStatuses[status];
  const rect = {
    x: center.x - STATUS_SIZE.width / 2,
    y: center.y - STATUS_SIZE.height / 2,
    ...STATUS_SIZE,
  };
  return (
    <GlassPanel border={colors.border} fill={colors.fill} rect={rect} role="alert" scale={scale}>
      <InstrumentText color={colors.title} size={24 * scale}>
        {title}
      </InstrumentText>
      <InstrumentText
        color={status === "failed" ? "textOnWarning" : "overlayText"}
        size={13 * scale}
        weight="medium"
      >
        {detail}
      </InstrumentText>
    </GlassPanel>
  );
}

/** A flag of the mount is a button that explains the fault and offers its remedy. */
function CautionFlag({ layout, flag }: { layout: FlightLayout; flag: AttitudeFlag }) {
  const { attitudeFlag: rect, scale } = layout;
  const showMountFaultHelp = useMountFaultHelp();
  const mountFault = flag === "mayDrift" || flag === "sustainedTurn" ? null : flag;
  const text = mountFault === null ? FLIGHT_TEXT.driftWarning : MOUNT_TEXT.flags[mountFault].title;
  return (
    <>
      <GlassPanel
        aria-live="polite"
        border="overlayCaution"
        fill="overlayBackground"
        rect={rect}
        scale={scale}
        style={{ borderWidth: 1.5 * scale, paddingHorizontal: 6 * scale }}
      >
        <InstrumentText
          color="overlayCaution"
          numberOfLines={2}
          size={13 * scale}
          style={[styles.flagText, { lineHeight: 14 * scale }]}
        >
          {text}
        </InstrumentText>
      </GlassPanel>
      {mountFault !== null && (
        <InstrumentButton
          accessibilityHint={FLIGHT_ACCESSIBILITY_TEXT.hints.mountFlag}
          label={text}
          onTap={() => showMountFaultHelp(mountFault)}
          rect={rect}
          scale={scale}
        />
      )}
    </>
  );
}

function LevellingHint({ layout: { center, scale } }: { layout: FlightLayout }) {
  const rect = { x: center.x - HINT_SIZE.width / 2, y: center.y + 36, ...HINT_SIZE };
  return (
    <GlassPanel cornerRadius={rect.height / 2} fill="overlayBackground" rect={rect} scale={scale}>
      <InstrumentText color="overlayText" size={13 * scale} weight="medium">
        {MOUNT_TEXT.levellingHint}
      </InstrumentText>
    </GlassPanel>
  );
}

/** The demo raises no flag, so its watermark takes the flag's slot. */
function WatermarkSlot({ layout: { attitudeFlag, scale } }: { layout: FlightLayout }) {
  const palette = usePalette();
  return (
    <View style={[getAbsoluteStyle(attitudeFlag, scale), styles.watermarkSlot]}>
      <DemoWatermark
        color="overlayText"
        size={26 * scale}
        style={[styles.watermark, { textShadowColor: palette.overlayBackground }]}
      />
    </View>
  );
}

/** The flags that qualify the horizon. They are displayed independently of the alert ranking. */
export function AttitudeFlags({ layout }: { layout: FlightLayout }) {
  const status = useFlightTelemetry((state) => state.readings.attitudeStatus);
  const flag = useFlightTelemetry((state) => state.readings.attitudeFlag);
  return (
    <>
      {(status === "aligning" || status === "failed") && (
        <AttitudeStatus layout={layout} status={status} />
      )}
      {flag === "needsLevelling" && <LevellingHint layout={layout} />}
      {flag !== null && <CautionFlag flag={flag} layout={layout} />}
      <WatermarkSlot layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({
  flagText: { textAlign: "center" },
  watermarkSlot: { alignItems: "flex-end", pointerEvents: "none" },
  watermark: { textShadowRadius: 4, textShadowOffset: { width: 0, height: 1 } },
});
