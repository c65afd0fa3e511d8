import { createContext, use } from "react";

export const PAGE_NAMES = ["flight", "engine", "settings"] as const;

export type PageName = (typeof PAGE_NAMES)[number];

interface PagerContextValue {
  /** Empty while another route covers the pager; includes the neighbours during a swipe. */
  visiblePages: readonly PageName[];
  isSelectorOpen: boolean;
  /** Also closes an open selector. */
  showPage: (page: PageName) => void;
}

export const PagerContext = createContext<PagerContextValue | null>(null);

export function usePager(): PagerContextValue {
  const value = use(PagerContext);
  if (value === null) {
    throw new Error("usePager requires a MainPager ancestor");
  }
  return value;
}

export function useIsPageVisible(page: PageName): boolean {
  return usePager().visiblePages.includes(page);
}
