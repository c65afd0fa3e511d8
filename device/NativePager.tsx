import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import PagerView, {
  type PagerViewOnPageSelectedEvent,
  type PageScrollStateChangedNativeEvent,
} from "react-native-pager-view";
import type { PagerProps } from "@/types/services";

export function NativePager({
  ref,
  initialPageIndex,
  isPagingEnabled,
  onPageSelected,
  onScrollingChange,
  children,
}: PagerProps) {
  const pagerViewRef = useRef<PagerView>(null);

  useImperativeHandle(ref, () => ({
    setPage: (pageIndex) => pagerViewRef.current?.setPage(pageIndex),
  }));

  function handlePageSelected(event: PagerViewOnPageSelectedEvent) {
    onPageSelected(event.nativeEvent.position);
  }

  function handleScrollStateChanged(event: PageScrollStateChangedNativeEvent) {
    onScrollingChange(event.nativeEvent.pageScrollState !== "idle");
  }

  return (
    <PagerView
      initialPage={initialPageIndex}
      onPageScrollStateChanged={handleScrollStateChanged}
      onPageSelected={handlePageSelected}
      overScrollMode="never"
      ref={pagerViewRef}
      scrollEnabled={isPagingEnabled}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
