import { Canvas, Picture } from "@shopify/react-native-skia";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { usePictureDisposal } from "@/components/drawing/usePictureDisposal";

interface InstrumentCanvasProps<Scene, Frame> {
  testID: string;
  /** Points per canvas unit. */
  scale: number;
  /** Layout and recorded pictures, which change only on a React render. */
  scene: Scene;
  /** Live values; each change redraws on the UI thread. */
  frame: DerivedValue<Frame>;
  /** A worklet, as is every function that it calls. */
  drawFrame: (painter: Painter, scene: Scene, frame: Frame) => void;
}

/** Fills its parent with a Skia canvas that follows `frame` without rendering. */
export function InstrumentCanvas<Scene, Frame>({
  testID,
  scale,
  scene,
  frame,
  drawFrame,
}: InstrumentCanvasProps<Scene, Frame>) {
  const tools = useDrawingTools();
  const [drawErrorText, setDrawErrorText] = useState<string | null>(null);

  const picture = useDerivedValue(() =>
    recordPicture(tools, (painter) => {
      try {
        painter.canvas.scale(scale, scale);
        drawFrame(painter, scene, frame.get());
      } catch (error) {
        // On the UI thread an error would end the app; in a render it reaches the page's boundary.
        scheduleOnRN(setDrawErrorText, String(error));
      }
    })
  );
  usePictureDisposal(picture);

  if (drawErrorText !== null) {
    throw new Error(`drawFrame of ${testID} threw ${drawErrorText}`);
  }
  return (
    <View aria-hidden style={styles.container} testID={testID}>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, pointerEvents: "none" },
  canvas: { flex: 1 },
});
