import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { usePager } from "@/hooks/usePager";

/** Disables `children` while a selector is open, so that a missed key changes nothing behind it. */
export function SelectorBackdrop({ children }: PropsWithChildren) {
  const { isSelectorOpen } = usePager();
  return (
    <View
      aria-hidden={isSelectorOpen}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isSelectorOpen && styles.disabled]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: "none" },
});
