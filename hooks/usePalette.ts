import { createContext, use } from "react";
import { PALETTES, type Palette } from "@/constants/palettes";

/** The default serves the crash screen, which can render before the settings have loaded. */
export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}
