import type { StoredData } from "@/dev/storedData";
import type { AppServices } from "@/types/services";

/** The stand-ins that `?scenario=<name>` selects. */
export interface Scenario {
  /** Preloads in-memory storage; without it the preview uses the browser's storage. */
  storedData?: StoredData;
  rejectsWrites?: boolean;
  /** Keys whose every read is rejected. */
  unreadableKeys?: readonly string[];
  writeDelayMs?: number;
  /** Returns the services that replace the preview's defaults. */
  createServices?: (environment: Pick<AppServices, "clock" | "lifecycle">) => Partial<AppServices>;
}
