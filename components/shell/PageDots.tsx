import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { CORNER_RADII, GAPS, PAGE_DOTS_HEIGHT } from "@/constants/layout";
import { useDisplayedAircraft } from "@/hooks/useAircraft";
import { PAGE_NAMES, type PageName, usePager } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Shows the current page. A screen reader changes pages by adjusting it. */
export function PageDots({ currentPage }: { currentPage: PageName }) {
  const palette = usePalette();
  const { insets } = useViewport();
  const { showPage } = usePager();
  const hasAircraft = useDisplayedAircraft() !== null;
  const isOverHorizon = currentPage === "flight" && hasAircraft;

  function showAdjacentPage({ nativeEvent }: AccessibilityActionEvent) {
    const indexStep = nativeEvent.actionName === "increment" ? 1 : -1;
    showPage(PAGE_NAMES[PAGE_NAMES.indexOf(currentPage) + indexStep] ?? currentPage);
  }

  return (
    <View
      accessibilityActions={ADJUST_ACTIONS}
      accessible
      aria-label={COMMON_TEXT.pageSelector}
      aria-valuetext={COMMON_TEXT.pages[currentPage]}
      onAccessibilityAction={showAdjacentPage}
      role="slider"
      style={[styles.row, { bottom: insets.bottom }]}
    >
      {PAGE_NAMES.map((page) => (
        <View
          key={page}
          style={[
            styles.dot,
            page === currentPage
              ? {
                  width: 16,
                  backgroundColor: palette[isOverHorizon ? "overlayText" : "primaryText"],
                }
              : { backgroundColor: palette[isOverHorizon ? "overlayStaleText" : "staleText"] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    alignSelf: "center",
    height: PAGE_DOTS_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.sm,
  },
  dot: { width: 6, height: 6, borderRadius: CORNER_RADII.capsule },
});
