import { BandBar } from "@/components/forms/BandBar";
import { buildBandPreview, SPEED_BAR } from "@/domain/aircraft/previewBands";
import type { VSpeeds } from "@/types/aircraft";

/** The speed tape's bands as an unlabelled bar. */
export function SpeedBandPreview({ speeds }: { speeds: VSpeeds }) {
  return <BandBar preview={buildBandPreview(SPEED_BAR, speeds)} />;
}
