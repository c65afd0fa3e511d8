import { type RefObject, useRef, useState } from "react";
import type { ScrollViewInstance, ScrollViewProps, ViewInstance } from "react-native";
import { GAPS } from "@/constants/layout";

export type RowRef = RefObject<ViewInstance | null>;

/** Keeps one row of a scroll view visible while the keyboard or an error changes the layout. */
export function useScrollRowIntoView() {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const trackedRowRef = useRef<RowRef | null>(null);
  const scrollWindowRef = useRef({ offset: 0, height: 0 });
  const [visibleHeight, setVisibleHeight] = useState(Number.POSITIVE_INFINITY);

  function scrollToTrackedRow() {
    if (contentRef.current === null) {
      return;
    }
    trackedRowRef.current?.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, rowHeight) => {
        const { offset, height } = scrollWindowRef.current;
        const maxOffset = top - GAPS.sm;
        const minOffset = top + rowHeight + GAPS.sm - height;
        // If the row does not fit, `minOffset` takes precedence, which hides the label instead of the error.
        scrollViewRef.current?.scrollTo({
          y: Math.max(Math.min(offset, maxOffset), minOffset),
          animated: false,
        });
      }
    );
  }

  function trackRow(rowRef: RowRef | null) {
    trackedRowRef.current = rowRef;
    scrollToTrackedRow();
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      scrollWindowRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      scrollWindowRef.current.height = nativeEvent.layout.height;
      setVisibleHeight(nativeEvent.layout.height);
      scrollToTrackedRow();
    },
    onContentSizeChange: scrollToTrackedRow,
  };

  return {
    scrollViewRef,
    contentRef,
    scrollViewProps,
    visibleHeight,
    trackRow,
    scrollToTrackedRow,
  };
}
