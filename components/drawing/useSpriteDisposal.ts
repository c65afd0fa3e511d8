import { useEffect, useRef } from "react";
import { scheduleOnUI } from "react-native-worklets";
import type { Sprite } from "@/components/drawing/sprites";

function disposeSprites(sprites: readonly Sprite[]) {
  "worklet";
  for (const { image } of sprites) {
    image.dispose();
  }
}

/**
 * Frees the pixels of `sprites` when they are replaced. Call it in a parent of the canvas: the
 * disposal then reaches the UI thread after the canvas has stopped drawing them.
 */
export function useSpriteDisposal(sprites: readonly Sprite[]): void {
  const currentSprites = useRef(sprites);
  useEffect(() => {
    if (currentSprites.current !== sprites) {
      scheduleOnUI(disposeSprites, currentSprites.current);
      currentSprites.current = sprites;
    }
  }, [sprites]);
}
