import { StyleSheet } from "react-native";
import { AlertSlot } from "@/components/alerts/AlertSlot";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { StatusPill } from "@/components/flight/StatusPill";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { useAlerts } from "@/hooks/useAlerts";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { FLIGHT_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle, getRectCenter } from "@/utils/geometry";

const ATTITUDE_FLAG_COLORS = {
  aligning: { fill: "overlayBackground", border: "overlayCaution", title: "overlayCaution" },
  failed: { fill: "warningFill", border: "textOnWarning", title: "textOnWarning" },
} as const;

/** Stands where the horizon would be. */
function AttitudeFlag({ layout, status }: { layout: FlightLayout; status: "aligning" | "failed" }) {
  const { scale } = layout;
  const center = getRectCenter(layout.attitudeFlag);
  const colors = ATTITUDE_FLAG_COLORS[status];
  const { title, detail } = FLIGHT_TEXT.attitudeFlags[status];
  const rect = { x: center.x - 96, y: center.y - 32, width: 192, height: 64 };
  return (
    <Panel
      border={colors.border}
      fill={colors.fill}
      role="alert"
      style={[getAbsoluteStyle(rect, scale), styles.flag]}
    >
      <InstrumentText color={colors.title} size={26 * scale}>
        {title}
      </InstrumentText>
      <InstrumentText color="overlayText" size={13 * scale} weight="medium">
        {detail}
      </InstrumentText>
    </Panel>
  );
}

export function FlightFlags({ layout }: { layout: FlightLayout }) {
  const { scale } = layout;
  const hasAlert = useAlerts((state) => state.rankedAlerts.length > 0);
  const attitudeStatus = useFlightTelemetry((state) => state.readings.attitudeStatus);
  const hasDriftWarning = useFlightTelemetry((state) => state.readings.attitudeFlag !== null);
  const driftWarningRect = hasAlert ? layout.centerFlag : layout.cornerFlag;

  return (
    <>
      {(attitudeStatus === "aligning" || attitudeStatus === "failed") && (
        <AttitudeFlag layout={layout} status={attitudeStatus} />
      )}
      {hasDriftWarning ? (
        <StatusPill
          scale={scale}
          style={getAbsoluteStyle(driftWarningRect, scale)}
          text={FLIGHT_TEXT.driftWarning}
          tone="caution"
        />
      ) : null}
      <AlertSlot rect={{ ...layout.cornerFlag, height: 36 }} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  flag: { alignItems: "center", justifyContent: "center" },
});
