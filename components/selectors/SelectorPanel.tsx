import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII } from "@/constants/layout";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";

const INPUT_TIMEOUT_MS = 10_000;

interface SelectorPanelProps {
  title: string;
  /** A new value restarts the input timeout. */
  inputCount: number;
  onClose: () => void;
  children: ReactNode;
}

/** Calls `onTimeout` once it has been mounted for the input timeout. */
function InputTimeout({ onTimeout }: { onTimeout: () => void }) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), INPUT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return null;
}

/**
 * Covers the horizon, so in flight it closes by itself when the pilot stops using it.
 * A touch outside the panel does nothing, because a finger misses in turbulence.
 */
export function SelectorPanel({ title, inputCount, onClose, children }: SelectorPanelProps) {
  const { panelStyle, scale } = useSelectorLayout();
  const isKnownOnGround = useCurrentFlight((state) => state.isKnownOnGround);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill} testID="selector">
      {isKnownOnGround ? null : <InputTimeout key={inputCount} onTimeout={onClose} />}
      <Panel
        aria-label={title}
        role="dialog"
        style={[styles.panel, panelStyle, { borderRadius: CORNER_RADII.dialog * scale }]}
      >
        {children}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", boxShadow: "0 4px 24px #00000080" },
});
