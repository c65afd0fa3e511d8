import { Children, type ComponentRef, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from "react-native";
import type { PagerProps } from "@/types/services";

/** In a browser, gesture-handler blocks scrolling on its views, where the native pager still swipes. */
const SWIPE_CSS = '[data-testid="pager"] * { touch-action: manipulation !important; }';

/** Stands in for react-native-pager-view, which has no web build. */
export function ScrollPager({
  ref,
  initialPageIndex,
  isPagingEnabled,
  onPageSelected,
  onScrollingChange,
  children,
}: PagerProps) {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pageIndexRef = useRef(initialPageIndex);

  useImperativeHandle(ref, () => ({
    setPage: (pageIndex) =>
      scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false }),
  }));

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ x: pageIndexRef.current * width, animated: false });
  }, [width]);

  function reportScrollPosition({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A delayed scroll event reads offset 0 if another route has hidden the pager meanwhile.
    if (layoutMeasurement.width === 0) {
      return;
    }
    const pageIndex = Math.round(contentOffset.x / width);
    const isBetweenPages = Math.abs(contentOffset.x - pageIndex * width) > 1;
    if (!isBetweenPages) {
      pageIndexRef.current = pageIndex;
      onPageSelected(pageIndex);
    }
    onScrollingChange(isBetweenPages);
  }

  return (
    <ScrollView
      horizontal
      onScroll={(event) => reportScrollPosition(event.nativeEvent)}
      pagingEnabled
      ref={scrollViewRef}
      scrollEnabled={isPagingEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      testID="pager"
    >
      <style href="scroll-pager" precedence="default">
        {SWIPE_CSS}
      </style>
      {Children.map(children, (page) => (
        <View style={{ width, height }}>{page}</View>
      ))}
    </ScrollView>
  );
}
