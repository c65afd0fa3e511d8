import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import type { StoreApi } from "zustand/vanilla";

/**
 * Copies `selectFrame(state)` to a shared value on each store write, without a React render.
 * It unsubscribes while `isVisible` is false.
 */
export function useStoreFrame<State, Frame>(
  store: StoreApi<State>,
  selectFrame: (state: State) => Frame,
  isVisible: boolean
): SharedValue<Frame> {
  const frame = useSharedValue(selectFrame(store.getState()));

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    frame.set(selectFrame(store.getState()));
    return store.subscribe((state) => frame.set(selectFrame(state)));
  }, [store, selectFrame, isVisible, frame]);

  return frame;
}
