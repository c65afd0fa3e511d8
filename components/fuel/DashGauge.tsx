import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { FuelText } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import type { EngineAlerts } from "@/domain/engine/alerts";
import { useEngineTelemetry } from "@/hooks/useEngineTelemetry";
import { usePalette } from "@/hooks/usePalette";
import { ENGINE_TEXT } from "@/i18n/engineText";
import { FUEL_TEXT } from "@/i18n/fuelText";
import { MISSING_VALUE } from "@/utils/format";

const TEXT = FUEL_TEXT.banner;
export const GAUGE_CHANNELS = [
  "rpm",
  "oilPress",
  "oilTemp",
  "coolant",
  "fuelFlow",
  "egt",
  "cht",
] as const;
/** A 210° arc in a view box of 38 by 25. */
const GAUGE_ARC_PATH = "M1.9 23.6A17.7 17.7 0 1 1 36.1 23.6";

type GaugeChannel = (typeof GAUGE_CHANNELS)[number];

function findWarningSide(alerts: EngineAlerts, channel: GaugeChannel): "low" | "high" | null {
  const channelAlerts = channel === "fuelFlow" ? [] : [alerts[channel]].flat();
  const warning = channelAlerts.find(({ level }) => level === "warning");
  if (warning === undefined) {
    return null;
  }
  return warning.isLow ? "low" : "high";
}

/** A gauge without a value. It is red while its last warning is latched. */
export function DashGauge({ channel, isShort }: { channel: GaugeChannel; isShort: boolean }) {
  const { scale } = useFuelLayout();
  const palette = usePalette();
  const warningSide = useEngineTelemetry(({ alerts }) => findWarningSide(alerts, channel));
  const hasWarning = warningSide !== null;
  const color = hasWarning ? "warningText" : "staleText";
  const name = ENGINE_TEXT.accessibility.labels[channel];
  const title = TEXT.gaugeTitles[channel];
  const shortTitle = TEXT.shortGaugeTitles[channel];
  return (
    <View
      accessible
      aria-label={name}
      aria-valuetext={hasWarning ? TEXT.noDataWithWarning[warningSide] : TEXT.noData}
      role="img"
      style={[styles.gauge, { gap: 5 * scale }]}
    >
      <Svg height={25 * scale} viewBox="0 0 38 25" width={38 * scale}>
        <Path
          d={GAUGE_ARC_PATH}
          fill="none"
          opacity={hasWarning ? 1 : 0.5}
          stroke={palette[color]}
          strokeLinecap="round"
          strokeWidth={2}
        />
      </Svg>
      <FuelText color={color} size={16} style={[styles.dash, { top: 7 * scale }]}>
        {MISSING_VALUE}
      </FuelText>
      <FuelText color={color} size={12}>
        {isShort ? shortTitle : title}
      </FuelText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: "center" },
  dash: { position: "absolute" },
});
