import type { SkPicture } from "@shopify/react-native-skia";
import { type DerivedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";

/** A render reads the picture from the JavaScript thread, so a replaced one must stay valid briefly. */
const RETAINED_PICTURE_COUNT = 60;

/** Frees the memory of replaced pictures without waiting for the garbage collector. */
export function usePictureDisposal(picture: DerivedValue<SkPicture>): void {
  const retainedPictures = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => picture.get(),
    (currentPicture) => {
      const pictures = [currentPicture, ...retainedPictures.get()];
      pictures[RETAINED_PICTURE_COUNT]?.dispose();
      retainedPictures.set(pictures.slice(0, RETAINED_PICTURE_COUNT));
    }
  );
}
