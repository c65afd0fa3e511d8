import { StyleSheet, View } from "react-native";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import type { BandKind, BandScale } from "@/domain/aircraft/bandScale";
import { usePalette } from "@/hooks/usePalette";

export const BAND_BAR_COLORS: Record<BandKind | "limit" | "mark", ColorName> = {
  normal: "normalBand",
  caution: "cautionBand",
  flap: "flapBand",
  limit: "warningBand",
  mark: "primaryText",
};

const LINE_WIDTH = 4;
/** How far a line extends beyond the track, above and below. */
const LINE_OVERHANG = 5;

interface BandBarProps {
  preview: BandScale;
  trackHeight?: number;
  /** Adds a tick above each band edge, at the position of its label. */
  hasEdgeTicks?: boolean;
}

/** A horizontal track with colour bands and limit lines. The flap band runs beneath the track. */
export function BandBar({ preview, trackHeight = 10, hasEdgeTicks = false }: BandBarProps) {
  const palette = usePalette();
  const tickPoints = preview.points.filter(({ kind }) => hasEdgeTicks && kind === "edge");
  const trackFrame = { top: LINE_OVERHANG, height: trackHeight };
  const flapFrame = {
    bottom: 0,
    height: LINE_OVERHANG + trackHeight / 4,
    borderWidth: OUTLINE_WIDTH,
    borderColor: palette.overlayBackground,
  };
  return (
    <View aria-hidden style={{ height: trackHeight + 2 * LINE_OVERHANG }}>
      <View style={[styles.track, trackFrame, { backgroundColor: palette.gaugeTrack }]} />
      {tickPoints.map(({ key, percent }) => (
        <View
          key={key}
          style={[styles.tick, { left: `${percent}%`, backgroundColor: palette.secondaryText }]}
        />
      ))}
      {preview.bands.map(({ kind, from, to }) => (
        <View
          key={from.key}
          style={[
            styles.band,
            kind === "flap" ? [styles.flapBand, flapFrame] : trackFrame,
            {
              left: `${from.percent}%`,
              right: `${100 - to.percent}%`,
              backgroundColor: palette[BAND_BAR_COLORS[kind]],
            },
          ]}
        />
      ))}
      {preview.points.map(({ key, kind, percent }) =>
        kind === "limit" || kind === "mark" ? (
          <View
            key={key}
            style={[
              styles.line,
              { left: `${percent}%`, backgroundColor: palette[BAND_BAR_COLORS[kind]] },
            ]}
          />
        ) : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: "absolute", left: 0, right: 0, borderRadius: CORNER_RADII.marker },
  band: { position: "absolute" },
  flapBand: { zIndex: 1 },
  tick: {
    position: "absolute",
    width: OUTLINE_WIDTH,
    height: LINE_OVERHANG,
    marginLeft: -OUTLINE_WIDTH / 2,
  },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH / 2,
    borderRadius: OUTLINE_WIDTH,
  },
});
