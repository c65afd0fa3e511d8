import { useIsFocused } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FloatingSilenceButton } from "@/components/alerts/SilenceButton";
import { EnginePage } from "@/components/engine/EnginePage";
import { FlightPage } from "@/components/flight/FlightPage";
import { AltitudeBugSelector } from "@/components/selectors/AltitudeBugSelector";
import { CourseSelector } from "@/components/selectors/CourseSelector";
import { SettingsPage } from "@/components/settings/SettingsPage";
import { CrashBoundary } from "@/components/shell/CrashBoundary";
import { PageDots } from "@/components/shell/PageDots";
import { useAppContext } from "@/hooks/useAppContext";
import { PAGE_NAMES, type PageName, PagerContext } from "@/hooks/usePager";
import { useWakeLock } from "@/hooks/useWakeLock";
import { COMMON_TEXT } from "@/i18n/commonText";
import type { PagerHandle } from "@/types/services";

interface PagerPageProps {
  page: PageName;
  currentPage: PageName;
  children: ReactNode;
}

function PagerPage({ page, currentPage, children }: PagerPageProps) {
  return (
    <View
      aria-hidden={page !== currentPage}
      collapsable={false}
      style={styles.page}
      testID={`${page}-page`}
    >
      <CrashBoundary
        detail={COMMON_TEXT.crash.pageDetail}
        title={COMMON_TEXT.crash.formatPageTitle(COMMON_TEXT.pages[page])}
      >
        {children}
      </CrashBoundary>
    </View>
  );
}

export function MainPager({ initialPage }: { initialPage: PageName }) {
  const { Pager } = useAppContext().services;
  const pagerRef = useRef<PagerHandle>(null);
  const isFocused = useIsFocused();
  const [currentPage, setCurrentPage] = useState(initialPage);
  const [isScrolling, setIsScrolling] = useState(false);
  const [openSelector, setOpenSelector] = useState<"course" | "altitudeBug" | null>(null);

  useWakeLock(isFocused && currentPage !== "settings");

  function showPage(page: PageName) {
    setOpenSelector(null);
    pagerRef.current?.setPage(PAGE_NAMES.indexOf(page));
  }

  function closeSelector() {
    setOpenSelector(null);
  }

  // An adjacent page subscribes during the swipe; otherwise it would show stale values.
  const exposedPages = isScrolling ? PAGE_NAMES : [currentPage];
  const isSelectorOpen = openSelector !== null;

  return (
    <PagerContext value={{ visiblePages: isFocused ? exposedPages : [], isSelectorOpen, showPage }}>
      <Pager
        initialPageIndex={PAGE_NAMES.indexOf(initialPage)}
        isPagingEnabled={!isSelectorOpen}
        onPageSelected={(pageIndex) => setCurrentPage(PAGE_NAMES[pageIndex] ?? currentPage)}
        onScrollingChange={setIsScrolling}
        ref={pagerRef}
      >
        <PagerPage currentPage={currentPage} key="flight" page="flight">
          <FlightPage
            onOpenAltitudeBug={() => setOpenSelector("altitudeBug")}
            onOpenCourse={() => setOpenSelector("course")}
          />
        </PagerPage>
        <PagerPage currentPage={currentPage} key="engine" page="engine">
          <EnginePage />
        </PagerPage>
        <PagerPage currentPage={currentPage} key="settings" page="settings">
          <SettingsPage />
        </PagerPage>
      </Pager>
      <PageDots currentPage={currentPage} />
      <FloatingSilenceButton currentPage={currentPage} />
      {/* The selectors stay outside the pager, where a drag on the dial cannot turn the page. */}
      {openSelector === "course" && <CourseSelector onClose={closeSelector} />}
      {openSelector === "altitudeBug" && <AltitudeBugSelector onClose={closeSelector} />}
    </PagerContext>
  );
}

const styles = StyleSheet.create({
  page: { width: "100%", height: "100%", overflow: "hidden" },
});
