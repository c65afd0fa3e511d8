import { Canvas, Circle, useClock } from "@shopify/react-native-skia";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

/** The frame-rate baseline: a full-window canvas that redraws one dot on every frame. */
export function EmptyCanvas() {
  const timeMs = useClock();
  const dotX = useDerivedValue(() => timeMs.get() % 100);
  return (
    <Canvas style={styles.canvas}>
      <Circle cx={dotX} cy={1} r={1} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
