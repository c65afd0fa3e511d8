import { StyleSheet, View } from "react-native";
import { FieldValue } from "@/components/flight/DataField";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { CDI_CHANNEL } from "@/components/flight/instruments/headingStrip";
import { useHomeValues } from "@/components/flight/useHomeValues";
import { getAbsoluteStyle } from "@/utils/geometry";

const ROW_HEIGHT = 20;

/** The distance and the time to home, on either side of a phone's CDI. */
export function HomeReadout({ layout: { headingStrip, scale } }: { layout: FlightLayout }) {
  const home = useHomeValues();
  if (home === null) {
    return null;
  }
  const y = headingStrip.y + CDI_CHANNEL.centerY - ROW_HEIGHT / 2;
  const valueProps = {
    color: home.isStale ? "overlayStaleText" : "overlayText",
    scale,
    valueSize: 16,
  } as const;
  return (
    <View
      aria-hidden
      style={[
        getAbsoluteStyle({ ...headingStrip, y, height: ROW_HEIGHT }, scale),
        styles.row,
        { gap: 2 * (CDI_CHANNEL.halfWidth + 12) * scale },
      ]}
    >
      <View style={[styles.side, styles.leftSide]}>
        <FieldValue {...valueProps} unit={home.distanceUnit} value={home.distance} />
      </View>
      <View style={styles.side}>
        <FieldValue {...valueProps} unit={home.timeUnit} value={home.time} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", pointerEvents: "none" },
  side: { flex: 1 },
  leftSide: { alignItems: "flex-end" },
});
