import { createContext, use } from "react";
import type { AppStores } from "@/store/appStores";
import type { InstrumentTypefaces } from "@/types/fonts";
import type { AppServices } from "@/types/services";

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
  typefaces: InstrumentTypefaces;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) {
    throw new Error("useAppContext requires an AppProviders ancestor");
  }
  return value;
}
