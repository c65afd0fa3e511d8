import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SelectorKey, SelectorKeyRow } from "@/components/selectors/SelectorKey";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { COMMON_TEXT } from "@/i18n/commonText";
import { SELECTOR_TEXT } from "@/i18n/selectorText";
import { MISSING_VALUE } from "@/utils/format";

const DIGIT_ROWS = ["123", "456", "789"];
/** Width of the entry column, relative to half of the panel. */
const ENTRY_COLUMN_RATIO = 0.8;

export interface KeypadRules {
  prompt: string;
  maximumValue: number;
  rangeError: string;
}

interface KeypadEntryProps {
  rules: KeypadRules;
  onEnter: (value: number) => void;
  onCancel: () => void;
}

/** The app's own keypad, because the system keyboard would cover the tapes. */
export function KeypadEntry({ rules, onEnter, onCancel }: KeypadEntryProps) {
  const { scale, keyGap, columnWidth } = useSelectorLayout();
  const [digits, setDigits] = useState("");
  const isOutOfRange = Number(digits) > rules.maximumValue;

  function appendDigit(digit: string) {
    // One surplus digit is kept, so that a doubled key shows the range error instead of a wrong value.
    const maxLength = String(rules.maximumValue).length + 1;
    setDigits((previousDigits) => (previousDigits + digit).slice(0, maxLength));
  }

  function renderDigitKey(digit: string) {
    return (
      <SelectorKey
        groupId="keypadDigits"
        key={digit}
        label={digit}
        labelStyle="numeral"
        onTap={() => appendDigit(digit)}
      />
    );
  }

  return (
    <View style={[styles.columns, { gap: keyGap }]}>
      <View style={[styles.section, { gap: keyGap }]}>
        {DIGIT_ROWS.map((row) => (
          <SelectorKeyRow key={row}>{[...row].map(renderDigitKey)}</SelectorKeyRow>
        ))}
        <SelectorKeyRow>
          <View style={styles.section} />
          {renderDigitKey("0")}
          <SelectorKey
            icon="backspace-outline"
            label={SELECTOR_TEXT.deleteDigit}
            labelStyle="hidden"
            onTap={() => setDigits((previousDigits) => previousDigits.slice(0, -1))}
          />
        </SelectorKeyRow>
      </View>
      <View style={{ width: columnWidth * ENTRY_COLUMN_RATIO, gap: keyGap }}>
        <View style={styles.section}>
          <Panel
            border={isOutOfRange ? "warningText" : "accent"}
            fill="screen"
            style={[styles.display, { borderRadius: CORNER_RADII.control * scale }]}
          >
            <InstrumentText
              aria-live="polite"
              color="accent"
              size={34 * scale}
              testID="keypad-digits"
            >
              {digits || MISSING_VALUE}
            </InstrumentText>
            <InstrumentText
              color={isOutOfRange ? "warningText" : "secondaryText"}
              numberOfLines={2}
              size={14 * scale}
              style={styles.prompt}
              weight="medium"
            >
              {isOutOfRange ? rules.rangeError : rules.prompt}
            </InstrumentText>
          </Panel>
        </View>
        <View style={[styles.section, { gap: keyGap }]}>
          <SelectorKey label={COMMON_TEXT.cancel} onTap={onCancel} />
          <SelectorKey
            isDisabled={digits === "" || isOutOfRange}
            label={SELECTOR_TEXT.enter}
            onTap={() => onEnter(Number(digits))}
            variant="primary"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  section: { flex: 1 },
  display: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAPS.xs,
    padding: GAPS.sm,
  },
  prompt: { textAlign: "center" },
});
