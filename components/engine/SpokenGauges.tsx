import { useCallback } from "react";
import { View } from "react-native";
import type { CardLayout } from "@/components/engine/layout/cardLayout";
import { createGaugeReadings, type GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { createSpokenValues } from "@/domain/engine/spokenValues";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { getAbsoluteStyle } from "@/utils/geometry";

export interface GaugeCardsProps {
  cards: CardLayout[];
  configuration: GaugeConfiguration;
  /** Points per canvas unit. */
  scale: number;
  isVisible: boolean;
}

/** Gives a screen reader one element over each gauge. */
export function SpokenGauges({ cards, configuration, scale, isVisible }: GaugeCardsProps) {
  const store = useAppContext().stores.engineTelemetry;
  const readSpokenValues = useCallback(
    () =>
      createSpokenValues(createGaugeReadings(store.getState(), configuration), configuration.units),
    [store, configuration]
  );
  const spokenValues = usePolledValue(readSpokenValues, isVisible);

  return cards
    .flatMap(({ spokenRegions }) => spokenRegions)
    .map(({ key, label, rect }) => (
      <View
        accessible
        aria-label={label}
        aria-valuetext={spokenValues[key]}
        key={key}
        role="img"
        style={getAbsoluteStyle(rect, scale)}
      />
    ));
}
