import { Children, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { clampToRange } from "@/utils/numbers";

/** A pager whose index changes by `indexStep` on `fireEvent(pager, "swipe", indexStep)`. */
export function TestPager({
  ref,
  initialPageIndex,
  isPagingEnabled,
  onPageSelected,
  onScrollingChange,
  children,
}) {
  const pageIndexRef = useRef(initialPageIndex);

  function setPage(pageIndex) {
    pageIndexRef.current = clampToRange(pageIndex, 0, Children.count(children) - 1);
    onPageSelected(pageIndexRef.current);
  }

  function handleSwipe(indexStep) {
    if (isPagingEnabled) {
      setPage(pageIndexRef.current + indexStep);
    }
  }

  useImperativeHandle(ref, () => ({ setPage }));

  return (
    <View onScrollingChange={onScrollingChange} onSwipe={handleSwipe} testID="pager">
      {children}
    </View>
  );
}
