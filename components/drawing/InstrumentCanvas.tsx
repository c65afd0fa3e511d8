import { Canvas, Picture, type SkPicture } from "@shopify/react-native-skia";
import { StyleSheet, View } from "react-native";
import { type DerivedValue, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";

/** A render reads the picture from the JavaScript thread, so a replaced one must stay valid briefly. */
const RETAINED_PICTURE_COUNT = 60;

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
  const retainedPictures = useSharedValue<SkPicture[]>([]);

  const picture = useDerivedValue(() => {
    const nextPicture = recordPicture(tools, (painter) => {
      painter.canvas.scale(scale, scale);
      drawFrame(painter, scene, frame.get());
    });
    const pictureQueue = retainedPictures.get();
    pictureQueue.push(nextPicture);
    if (pictureQueue.length > RETAINED_PICTURE_COUNT) {
      pictureQueue.shift()?.dispose();
    }
    return nextPicture;
  });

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
