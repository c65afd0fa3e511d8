import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type FuelPrompt, FuelPromptCard } from "@/components/fuel/FuelPromptCard";
import { FuelSummaryCard } from "@/components/fuel/FuelSummaryCard";
import { FuelCaption } from "@/components/fuel/FuelText";
import { TankCard, type TankCardShape } from "@/components/fuel/TankCard";
import {
  describeEstimatedTank,
  describeUnsetTank,
  type TankCardContent,
} from "@/components/fuel/tankCardContent";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { getSetFuelHref, getTanksEditorHref } from "@/components/shell/routeHrefs";
import { GAPS } from "@/constants/layout";
import { hasTankCapacities } from "@/domain/fuel/fuelEntry";
import { useFuel, useFuelSummary } from "@/hooks/useFuel";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { usePreferences } from "@/hooks/usePreferences";
import { useShowToast } from "@/hooks/useShowToast";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Aircraft } from "@/types/aircraft";
import { getAbsoluteStyle } from "@/utils/geometry";

/** By arrangement, for one to four tanks. */
const TANK_CARD_SHAPES = {
  phone: ["wide", "column", "row", "row"],
  tablet: ["wide", "wide", "column", "column"],
  portrait: ["wide", "column", "row", "row"],
} satisfies Record<string, TankCardShape[]>;
/** Layout units; the card's height on a tablet and in portrait. */
const SUMMARY_HEIGHTS = { tablet: 196, portrait: 262 };
const PROMPT_HEIGHT = 228;

function useFuelActions({ profile }: Aircraft) {
  const openScreen = useOpenScreen();
  return {
    openSetFuel: () => openScreen(getSetFuelHref(profile.id)),
    openTanks: () => openScreen(getTanksEditorHref(profile.id)),
  };
}

/** Returns the first unmet precondition of an estimate. */
function useFuelPrompt(aircraft: Aircraft): FuelPrompt {
  const { openSetFuel, openTanks } = useFuelActions(aircraft);
  const readError = useFuel((state) => state.readError);
  const retryRead = useFuel((state) => state.retryRead);
  const { prompts } = FUEL_TEXT;
  const setFuel = {
    label: FUEL_TEXT.setFuel,
    icon: "water-outline",
    onPress: openSetFuel,
  } as const;

  if (!hasTankCapacities(aircraft.tanks)) {
    const missingText = aircraft.tanks.length === 0 ? prompts.noTanks : prompts.noCapacity;
    const isFault = aircraft.tanksError !== undefined;
    const text = isFault ? prompts.tanksUnread : missingText;
    const action = { label: text.action, icon: "create-outline", onPress: openTanks } as const;
    return { ...text, isFault, actions: [action] };
  }
  if (readError === "rejected") {
    const retry = { label: prompts.rejected.action, icon: "refresh", onPress: retryRead } as const;
    return { ...prompts.rejected, isFault: true, actions: [retry] };
  }
  const isFault = readError === "corrupt";
  return { ...(isFault ? prompts.corrupt : prompts.notSet), isFault, actions: [setFuel] };
}

function TankCards({ tanks }: { tanks: readonly TankCardContent[] }) {
  const { scale, arrangement } = useFuelLayout();
  const switchTank = useFuel((state) => state.switchTank);
  const showToast = useShowToast();
  const shape = TANK_CARD_SHAPES[arrangement][tanks.length - 1] ?? "row";

  function switchToTank({ id, name }: TankCardContent) {
    const undoSwitch = switchTank(id);
    showToast({
      kind: "info",
      text: FUEL_TEXT.tank.formatSwitched(name),
      action: { label: FUEL_TEXT.tank.undo, onPress: undoSwitch },
    });
  }

  return (
    <View style={[styles.grow, shape !== "row" && styles.columns, { gap: GAPS.sm * scale }]}>
      {tanks.map((tank) => (
        <TankCard key={tank.id} onSwitch={() => switchToTank(tank)} shape={shape} tank={tank} />
      ))}
    </View>
  );
}

interface FuelEstimatePageProps {
  /** The aircraft that is selected in Settings. */
  activeAircraft: Aircraft;
  header: ReactNode;
}

/** The estimate and its controls, beneath `header`. */
export function FuelEstimatePage({ activeAircraft, header }: FuelEstimatePageProps) {
  const { safeRect, scale, arrangement, isNarrow } = useFuelLayout();
  const aircraft = useFuel((state) => state.aircraft) ?? activeAircraft;
  const unit = usePreferences((state) => state.settings.volumeUnit);
  const { openSetFuel } = useFuelActions(aircraft);
  const prompt = useFuelPrompt(aircraft);
  const estimateSummary = useFuelSummary();
  const isMissingCapacity = aircraft.tanks.some(({ capacity }) => capacity === null);
  const summary = isMissingCapacity ? null : estimateSummary;
  const tanks =
    summary?.tanks.map((tank) => describeEstimatedTank(summary, tank)) ??
    aircraft.tanks.map((tank) => describeUnsetTank(tank, unit, prompt.isFault));

  function getMainCardSize() {
    if (tanks.length === 0) {
      return styles.grow;
    }
    if (arrangement === "phone") {
      return { width: (isNarrow ? 311 : 354) * scale };
    }
    return { height: (summary === null ? PROMPT_HEIGHT : SUMMARY_HEIGHTS[arrangement]) * scale };
  }

  const gap = GAPS.sm * scale;
  return (
    <View style={[getAbsoluteStyle(safeRect, 1), { gap }]}>
      {header}
      <View style={[styles.grow, arrangement === "phone" && styles.columns, { gap }]}>
        <View style={[getMainCardSize(), { gap: gap / 2 }]}>
          {aircraft.profile.id === activeAircraft.profile.id ? null : (
            <FuelCaption color="cautionText" size={12} style={styles.note}>
              {FUEL_TEXT.formatFlightAircraft(aircraft.profile.name)}
            </FuelCaption>
          )}
          {summary === null ? (
            <FuelPromptCard {...prompt} />
          ) : (
            <FuelSummaryCard onSetFuel={openSetFuel} summary={summary} />
          )}
        </View>
        {tanks.length > 0 ? <TankCards tanks={tanks} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  columns: { flexDirection: "row" },
  note: { textAlign: "center" },
});
