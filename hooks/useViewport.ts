import { createContext, use } from "react";
import type { Viewport } from "@/types/geometry";

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (viewport === null) {
    throw new Error("useViewport requires a ViewportProvider ancestor");
  }
  return viewport;
}
