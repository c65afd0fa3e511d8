import { BandBar } from "@/components/forms/BandBar";
import { buildBandScale, SPEED_BAR } from "@/domain/aircraft/bandScale";
import type { VSpeeds } from "@/types/aircraft";

/** The speed tape's bands as an unlabelled bar. */
export function SpeedBandPreview({ speeds }: { speeds: VSpeeds }) {
  return <BandBar preview={buildBandScale(SPEED_BAR, speeds)} />;
}
