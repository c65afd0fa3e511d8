import { useState } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";
import { MAX_TAP_DISTANCE } from "@/domain/input/tapRules";
import { useTapGuard } from "@/hooks/useTapGuard";

/** A tap lasts up to this long in turbulence. */
const MAX_TAP_DURATION_MS = 1500;
const ACTIVATE_ACTIONS = [{ name: "activate" }];

interface TapTargetProps extends ViewProps {
  /** The accessibility label, which is also the gesture's test id. */
  label: string;
  onTap: () => void;
  isDisabled?: boolean;
  /** See `useTapGuard`. */
  groupId?: string;
  isRepeatable?: boolean;
  pressedStyle: StyleProp<ViewStyle>;
}

/** A button for use in flight, recognised natively by gesture-handler, behind the tap guard. */
export function TapTarget({
  label,
  onTap,
  isDisabled = false,
  groupId,
  isRepeatable,
  style,
  pressedStyle,
  ...viewProps
}: TapTargetProps) {
  const [isPressed, setIsPressed] = useState(false);
  const { beginTouch, endTouch } = useTapGuard({ actionKey: label, groupId, isRepeatable });
  const tapGesture = useTapGesture({
    testID: label,
    enabled: !isDisabled,
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onBegin: ({ absoluteX, absoluteY }) => setIsPressed(beginTouch({ x: absoluteX, y: absoluteY })),
    onActivate: ({ absoluteX, absoluteY }) => {
      if (endTouch({ x: absoluteX, y: absoluteY })) {
        onTap();
      }
    },
    onFinalize: () => setIsPressed(false),
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        {...viewProps}
        accessibilityActions={ACTIVATE_ACTIONS}
        accessible
        aria-disabled={isDisabled}
        aria-label={label}
        collapsable={false}
        onAccessibilityAction={isDisabled ? undefined : () => onTap()}
        role="button"
        style={[style, isPressed && pressedStyle]}
      />
    </GestureDetector>
  );
}
