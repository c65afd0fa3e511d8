import { Pressable, type PressableProps } from "react-native";

interface AppPressableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

export function AppPressable({ onPress, ...pressableProps }: AppPressableProps) {
  return <Pressable {...pressableProps} onPress={() => onPress()} />;
}
