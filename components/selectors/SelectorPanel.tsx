import { type ReactNode, useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { ReportInputContext, useInputTimeout } from "@/components/selectors/useInputTimeout";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { Panel } from "@/components/ui/Panel";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";

interface SelectorPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the horizon, so it closes after the input timeout unless the aircraft is known to be on
 * the ground. A touch outside the panel does not close it, because taps are inaccurate in
 * turbulence.
 */
export function SelectorPanel({ title, onClose, children }: SelectorPanelProps) {
  const { panelStyle } = useSelectorLayout();
  const isKnownOnGround = useCurrentFlight((state) => state.isKnownOnGround);
  const reportInput = useInputTimeout(!isKnownOnGround, onClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View style={styles.layer} testID="selector">
      <Panel aria-label={title} role="dialog" style={[styles.panel, panelStyle]}>
        <ReportInputContext value={reportInput}>{children}</ReportInputContext>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  panel: { boxShadow: "0 4px 24px #00000080" },
});
