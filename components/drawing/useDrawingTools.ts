import { useMemo } from "react";
import { createDrawingTools, type DrawingTools } from "@/components/drawing/drawingTools";
import { useAppContext } from "@/hooks/useAppContext";
import { usePalette } from "@/hooks/usePalette";

/** Returns drawing tools in the current theme, which no other component shares. */
export function useDrawingTools(): DrawingTools {
  const { typefaces } = useAppContext();
  const palette = usePalette();
  return useMemo(() => createDrawingTools(typefaces, palette), [typefaces, palette]);
}
