import { useState } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";

/** A finger slides and lingers in turbulence; anything further is a page swipe. */
const MAX_TAP_DISTANCE = 20;
const MAX_TAP_DURATION_MS = 1500;
const ACTIVATE_ACTIONS = [{ name: "activate" }];

interface TapTargetProps extends ViewProps {
  /** The accessibility label, which is also the gesture's test id. */
  label: string;
  onTap: () => void;
  isDisabled?: boolean;
  pressedStyle: StyleProp<ViewStyle>;
}

/** A button for use in flight, recognised natively by gesture-handler. */
export function TapTarget({
  label,
  onTap,
  isDisabled = false,
  style,
  pressedStyle,
  ...viewProps
}: TapTargetProps) {
  const [isPressed, setIsPressed] = useState(false);
  const tapGesture = useTapGesture({
    testID: label,
    enabled: !isDisabled,
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onBegin: () => setIsPressed(true),
    onActivate: () => onTap(),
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
