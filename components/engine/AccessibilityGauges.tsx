import { useCallback } from "react";
import { View } from "react-native";
import type { AccessibilityRegion } from "@/components/engine/layout/gaugeLayout";
import { createAccessibilityValues } from "@/domain/engine/accessibilityValues";
import { createGaugeReadings, type GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { getAbsoluteStyle } from "@/utils/geometry";

interface AccessibilityGaugesProps {
  regions: AccessibilityRegion[];
  configuration: GaugeConfiguration;
  /** Points per canvas unit. */
  scale: number;
  isVisible: boolean;
}

/** Gives a screen reader one element over each gauge. */
export function AccessibilityGauges(props: AccessibilityGaugesProps) {
  const { regions, configuration, scale, isVisible } = props;
  const store = useAppContext().stores.engineTelemetry;
  const readValues = useCallback(() => {
    const readings = createGaugeReadings(store.getState(), configuration);
    return createAccessibilityValues(readings, configuration.units);
  }, [store, configuration]);
  const values = usePolledValue(readValues, isVisible);

  return regions.map(({ key, label, rect }) => (
    <View
      accessible
      aria-label={label}
      aria-valuetext={values[key]}
      key={key}
      role="img"
      style={getAbsoluteStyle(rect, scale)}
    />
  ));
}
