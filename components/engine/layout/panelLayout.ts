import type { CardLayout } from "@/components/engine/layout/cardLayout";
import { getCardBody } from "@/components/engine/layout/cardParts";
import { layOutCylinderCard } from "@/components/engine/layout/cylinderCard";
import { layOutDialCard } from "@/components/engine/layout/dialCard";
import { layOutFuelCard } from "@/components/engine/layout/fuelCard";
import { createPanelGrid } from "@/components/engine/layout/panelGrid";
import { layOutCoolantCard, layOutFuelFlowCard } from "@/components/engine/layout/singleValueCards";
import type { TankCell } from "@/components/engine/layout/tankCells";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect, Viewport } from "@/types/geometry";
import { UNITS } from "@/utils/units";

interface PanelLayout {
  /** Points per canvas unit. */
  scale: number;
  cards: CardLayout[];
  tankCells: TankCell[];
  fuelBodyRect: Rect;
  bannerRect: Rect;
  watermarkRect: Rect;
}

export function layOutPanel(
  viewport: Viewport,
  configuration: GaugeConfiguration,
  hasBanner: boolean
): PanelLayout {
  const { aircraft, units, scales } = configuration;
  const { scale, bannerRect, getCardRect } = createPanelGrid(viewport, hasBanner);
  const dialCaptions = {
    rpm: aircraft.limits === null ? "" : ENGINE_TEXT.formatRedline(aircraft.limits.rpmRedline),
    oilPress: UNITS[units.pressureUnit].symbol,
    oilTemp: UNITS[units.temperatureUnit].symbol,
  };
  const dialCards = (["rpm", "oilPress", "oilTemp"] as const).map((channel) =>
    layOutDialCard(getCardRect(channel), {
      channel,
      scale: scales[channel],
      caption: dialCaptions[channel],
    })
  );
  const fuelFlow = layOutFuelFlowCard(getCardRect("fuelFlow"), configuration);
  const fuel = layOutFuelCard(getCardRect("fuel"), aircraft.tanks);
  return {
    scale,
    cards: [
      ...dialCards,
      layOutCoolantCard(getCardRect("coolant"), configuration),
      layOutCylinderCard(getCardRect("egt"), "egt", configuration),
      layOutCylinderCard(getCardRect("cht"), "cht", configuration),
      fuelFlow.card,
      fuel.card,
    ],
    tankCells: fuel.tankCells,
    fuelBodyRect: getCardBody(fuel.card.rect),
    bannerRect,
    watermarkRect: fuelFlow.watermarkRect,
  };
}
