import { StyleSheet, View } from "react-native";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import {
  type BandKind,
  calculateBarFraction,
  type PreviewBands,
} from "@/domain/aircraft/previewBands";
import { usePalette } from "@/hooks/usePalette";

const BAND_COLORS: Record<BandKind, ColorName> = {
  normal: "normalBand",
  caution: "cautionBand",
  flap: "flapBand",
};

/** A horizontal track with colour bands and limit lines. */
export function BandBar({ preview }: { preview: PreviewBands }) {
  const palette = usePalette();
  const calculatePercent = (value: number) => 100 * calculateBarFraction(preview, value);
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.band, styles.track, { backgroundColor: palette.gaugeTrack }]} />
      {preview.bands.map(({ kind, from, to }) => (
        <View
          key={`${kind}:${from}`}
          style={[
            kind === "flap" ? styles.flapBand : styles.band,
            {
              left: `${calculatePercent(from)}%`,
              right: `${100 - calculatePercent(to)}%`,
              backgroundColor: palette[BAND_COLORS[kind]],
              borderColor: palette.primaryText,
            },
          ]}
        />
      ))}
      {preview.points
        .filter(({ kind }) => kind === "limit")
        .map(({ value }) => (
          <View
            key={value}
            style={[
              styles.line,
              { left: `${calculatePercent(value)}%`, backgroundColor: palette.warningBand },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 20 },
  band: { position: "absolute", top: 4, height: 10 },
  track: { left: 0, right: 0, borderRadius: CORNER_RADII.marker },
  flapBand: { position: "absolute", top: 15, height: 5, borderWidth: OUTLINE_WIDTH },
  line: { position: "absolute", top: 0, width: 4, height: 18, marginLeft: -2, borderRadius: 1 },
});
