import { StyleSheet, View } from "react-native";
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
} from "@/domain/flight/altitudeAlert";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { usePolledFlightReading } from "@/hooks/useFlightTelemetry";
import { usePreferences } from "@/hooks/usePreferences";
import { SELECTOR_TEXT } from "@/i18n/flightText";
import { formatNumber } from "@/utils/format";
import { roundToStep } from "@/utils/numbers";

const TEXT = SELECTOR_TEXT.altitudeBug;
const STEP_SIZES_FT = [100, 1000];
const READOUT_STEP_FT = 10;
const CLEAR_KEY_HEIGHT = 58;
const KEYPAD_RULES = {
  prompt: TEXT.prompt,
  maximumValue: MAX_ALTITUDE_BUG_FT,
  rangeError: TEXT.formatRangeError(MAX_ALTITUDE_BUG_FT),
};

function selectReliableAltitude({ altitudeFt, isAltitudeReliable }: FlightReadings): number | null {
  return altitudeFt !== null && isAltitudeReliable
    ? roundToStep(altitudeFt, READOUT_STEP_FT)
    : null;
}

function BugSetting({ bugFt, onClear }: { bugFt: number | null; onClear: () => void }) {
  const { scale, keyGap } = useSelectorLayout();
  return (
    <>
      <Panel
        fill="screen"
        style={[
          styles.display,
          { marginBottom: keyGap, borderRadius: CORNER_RADII.control * scale },
        ]}
      >
        <InstrumentText color="secondaryText" size={13 * scale}>
          {TEXT.title.toUpperCase()}
        </InstrumentText>
        <InstrumentText
          aria-live="polite"
          color={bugFt === null ? "secondaryText" : "accent"}
          size={44 * scale}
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
      <View style={{ height: CLEAR_KEY_HEIGHT * scale }}>
        <SelectorKey
          icon="close-circle-outline"
          isDisabled={bugFt === null}
          label={TEXT.clear}
          onTap={onClear}
        />
      </View>
    </>
  );
}

export function AltitudeBugSelector({ onClose }: { onClose: () => void }) {
  const bugFt = usePreferences((state) => state.settings.altitudeBugFt);
  const updateSettings = usePreferences((state) => state.updateSettings);
  const altitudeFt = usePolledFlightReading(selectReliableAltitude, true);

  return (
    <ValueSelector
      keypadRules={KEYPAD_RULES}
      onClose={onClose}
      onSetValue={(valueFt) => updateSettings({ altitudeBugFt: clampAltitudeBug(valueFt) })}
      onStep={(stepFt) =>
        updateSettings({ altitudeBugFt: stepAltitudeBug(bugFt, altitudeFt, stepFt) })
      }
      renderContent={(reportInput) => (
        <BugSetting
          bugFt={bugFt}
          onClear={() => {
            reportInput();
            updateSettings({ altitudeBugFt: null });
          }}
        />
      )}
      stepSizes={STEP_SIZES_FT}
      syncKey={{ label: TEXT.useCurrent, value: altitudeFt }}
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
