import { StyleSheet } from "react-native";
import { SelectorKey } from "@/components/selectors/SelectorKey";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { ValueSelector } from "@/components/selectors/ValueSelector";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import {
  clampAltitudeBug,
  MAX_ALTITUDE_BUG_FT,
  stepAltitudeBug,
} from "@/domain/guidance/altitudeBug";
import { useAppContext } from "@/hooks/useAppContext";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { useGuidance } from "@/hooks/useGuidance";
import { SELECTOR_TEXT } from "@/i18n/selectorText";
import { formatNumber } from "@/utils/format";
import { roundToStep } from "@/utils/numbers";

const TEXT = SELECTOR_TEXT.altitudeBug;
const STEP_SIZES_FT = [100, 1000];
const SYNC_STEP_FT = 10;
const KEYPAD_RULES = {
  prompt: TEXT.prompt,
  maximumValue: MAX_ALTITUDE_BUG_FT,
  rangeError: TEXT.formatRangeError(MAX_ALTITUDE_BUG_FT),
};

function BugDisplay({ bugFt }: { bugFt: number | null }) {
  const { scale } = useSelectorLayout();
  return (
    <Panel fill="screen" style={[styles.display, { borderRadius: CORNER_RADII.control * scale }]}>
      <InstrumentText color="secondaryText" size={12 * scale}>
        {TEXT.title.toUpperCase()}
      </InstrumentText>
      <InstrumentText
        aria-live="polite"
        color={bugFt === null ? "secondaryText" : "accent"}
        size={34 * scale}
      >
        {bugFt === null ? TEXT.off : `${formatNumber(bugFt)} ${TEXT.unit}`}
      </InstrumentText>
      <InstrumentText
        color="secondaryText"
        numberOfLines={3}
        size={13 * scale}
        style={styles.note}
        weight="medium"
      >
        {TEXT.note}
      </InstrumentText>
    </Panel>
  );
}

export function AltitudeBugSelector({ onClose }: { onClose: () => void }) {
  const { flightTelemetry, guidance } = useAppContext().stores;
  const bugFt = useGuidance((state) => state.altitudeBugFt);
  const setAltitudeBug = useGuidance((state) => state.setAltitudeBug);
  const isAltitudeReliable = useFlightTelemetry((state) => state.readings.isAltitudeReliable);
  const getAltitudeFt = () => flightTelemetry.getState().readings.altitudeFt;

  function applyValue(valueFt: number) {
    setAltitudeBug(clampAltitudeBug(valueFt));
  }

  /** Reads the store, because two taps can arrive before one render. */
  function applyStep(stepFt: number) {
    setAltitudeBug(stepAltitudeBug(guidance.getState().altitudeBugFt, getAltitudeFt(), stepFt));
  }

  function applyCurrentAltitude() {
    const altitudeFt = getAltitudeFt();
    if (altitudeFt !== null) {
      applyValue(roundToStep(altitudeFt, SYNC_STEP_FT));
    }
  }

  return (
    <ValueSelector
      display={<BugDisplay bugFt={bugFt} />}
      keypadRules={KEYPAD_RULES}
      modeKeys={
        <SelectorKey
          icon="close-circle-outline"
          isDisabled={bugFt === null}
          label={TEXT.clear}
          onTap={() => setAltitudeBug(null)}
        />
      }
      onClose={onClose}
      onEnterValue={applyValue}
      onStep={applyStep}
      stepSizes={STEP_SIZES_FT}
      syncKey={
        <SelectorKey
          flex={1.25}
          isDisabled={!isAltitudeReliable}
          label={TEXT.useCurrent}
          onTap={applyCurrentAltitude}
        />
      }
      title={TEXT.title}
    />
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAPS.sm,
    padding: GAPS.sm,
  },
  note: { maxWidth: "92%", textAlign: "center" },
});
