import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BandBar } from "@/components/forms/BandBar";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";
import { type BandScale, type ScalePoint, selectSpacedPoints } from "@/domain/aircraft/bandScale";
import { formatFieldLabel } from "@/domain/aircraft/fieldUnits";
import { useViewport } from "@/hooks/useViewport";
import { EDITOR_TEXT } from "@/i18n/formText";
import type { Unit } from "@/types/settings";

/** Label metrics at a font scale of 1, in points. */
const DIGIT_WIDTH = 8;
const LINE_HEIGHT = 20;
const LABEL_BOX_WIDTH = 120;

interface PointLabelsProps {
  points: readonly ScalePoint[];
  unit: Unit;
}

function PointLabels({ points, unit }: PointLabelsProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [barWidth, setBarWidth] = useState(windowWidth);
  const maxLength = Math.max(...points.map(({ value }) => formatFieldLabel(value, unit).length));
  const minSpacingPercent = (100 * (maxLength * DIGIT_WIDTH * fontScale + GAPS.sm)) / barWidth;
  return (
    <View
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={{ height: LINE_HEIGHT * fontScale }}
    >
      {selectSpacedPoints(points, minSpacingPercent).map(({ key, kind, value, percent }) => (
        <AppText
          color={kind === "limit" ? "warningText" : "secondaryText"}
          key={key}
          style={[styles.label, { left: `${percent}%` }]}
          testID={`band-label-${key}`}
          variant="caption"
        >
          {formatFieldLabel(value, unit)}
        </AppText>
      ))}
    </View>
  );
}

interface LabelledBandBarProps {
  preview: BandScale;
  unit: Unit;
  /** Reserves a row beneath the bar for the ends of the flap band. */
  hasFlapLabels?: boolean;
}

/** An editor's live preview. Screen readers skip it, because it repeats the fields. */
export function LabelledBandBar({ preview, unit, hasFlapLabels = false }: LabelledBandBarProps) {
  const { isTablet } = useViewport();
  const { points } = preview;
  return (
    <View aria-hidden style={styles.container}>
      <PointLabels points={points.filter(({ kind }) => kind !== "flapEdge")} unit={unit} />
      {points.length === 0 ? (
        <AppText color="staleText" numberOfLines={1} style={styles.emptyHint} variant="caption">
          {EDITOR_TEXT.emptyPreview}
        </AppText>
      ) : null}
      <BandBar hasEdgeTicks preview={preview} trackHeight={isTablet ? 20 : 12} />
      {hasFlapLabels ? (
        <PointLabels points={points.filter(({ kind }) => kind === "flapEdge")} unit={unit} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  label: {
    lineHeight: LINE_HEIGHT,
    position: "absolute",
    width: LABEL_BOX_WIDTH,
    marginLeft: -LABEL_BOX_WIDTH / 2,
    textAlign: "center",
  },
  emptyHint: { position: "absolute", left: 0, right: 0, textAlign: "center" },
});
