import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";
import { useTapGuard } from "@/hooks/useTapGuard";
import type { Point } from "@/types/geometry";

interface AppPressableProps extends Omit<PressableProps, "onPress" | "onPressIn"> {
  onPress: () => void;
}

/** Returns null for an activation by a screen reader or a keyboard, which has no position. */
function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point | null {
  return nativeEvent.pageX ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : null;
}

/** A `Pressable` behind the tap guard. A new label or checked state makes it a different target. */
export function AppPressable({ onPress, ...pressableProps }: AppPressableProps) {
  const { beginTouch, endTouch } = useTapGuard({
    actionKey: `${pressableProps["aria-label"]}:${pressableProps["aria-checked"]}`,
  });

  function handlePressIn(event: GestureResponderEvent) {
    const point = getTouchPoint(event);
    if (point !== null) {
      beginTouch(point);
    }
  }

  function handlePress(event: GestureResponderEvent) {
    const point = getTouchPoint(event);
    if (point === null || endTouch(point)) {
      onPress();
    }
  }

  return <Pressable {...pressableProps} onPress={handlePress} onPressIn={handlePressIn} />;
}
