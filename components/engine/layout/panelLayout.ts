import { layOutCylinderCard } from "@/components/engine/layout/cylinderLayout";
import { layOutDial } from "@/components/engine/layout/dialLayout";
import { type FuelCardLayout, layOutFuelCard } from "@/components/engine/layout/fuelLayout";
import { mergeGroups } from "@/components/engine/layout/gaugeLayout";
import { createLeftDivider } from "@/components/engine/layout/layoutParts";
import { createPanelGrid, type PanelGrid } from "@/components/engine/layout/panelGrid";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import type { Viewport } from "@/types/geometry";
import { getColumnRect } from "@/utils/geometry";

const DIAL_CHANNELS = ["oilPress", "oilTemp", "coolant"] as const;

/** `group` contains every gauge of the panel. */
type PanelLayout = FuelCardLayout & Pick<PanelGrid, "scale" | "bannerRect" | "footerRect">;

export function layOutPanel(
  viewport: Viewport,
  configuration: GaugeConfiguration,
  hasCoolantDial: boolean
): PanelLayout {
  const { limits, tanks } = configuration.aircraft;
  const channels = DIAL_CHANNELS.filter((channel) => channel !== "coolant" || hasCoolantDial);
  const grid = createPanelGrid(viewport, { dialCount: channels.length, tanks }, limits === null);
  const dialGroups = channels.map((channel, index) => {
    const rect = getColumnRect(grid.dials, index, channels.length);
    const hasDivider = index > 0 && grid.sharedCard === undefined;
    return {
      ...layOutDial(rect, channel, configuration),
      lines: hasDivider ? [createLeftDivider(rect)] : [],
    };
  });
  const fuelCard = layOutFuelCard(grid.fuel, configuration);
  return {
    ...fuelCard,
    group: mergeGroups([
      { cards: grid.sharedCard ? [grid.sharedCard] : [grid.rpm, grid.dials] },
      layOutDial(grid.rpm, "rpm", configuration),
      ...dialGroups,
      layOutCylinderCard(grid.cylinders, configuration),
      fuelCard.group,
    ]),
    scale: grid.scale,
    bannerRect: grid.bannerRect,
    footerRect: grid.footerRect,
  };
}
