import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeypadEntry, type KeypadRules } from "@/components/selectors/KeypadEntry";
import { SelectorKey, SelectorKeyRow } from "@/components/selectors/SelectorKey";
import { SelectorPanel } from "@/components/selectors/SelectorPanel";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { COMMON_TEXT } from "@/i18n/commonText";
import { SELECTOR_TEXT } from "@/i18n/selectorText";
import { formatSignedNumber } from "@/utils/format";

interface ValueSelectorProps {
  title: string;
  /** Shows the value, beside the step keys. */
  display: ReactNode;
  stepSizes: readonly number[];
  onStep: (step: number) => void;
  /** The key that copies the live value. */
  syncKey: ReactNode;
  /** The keys before Done. */
  modeKeys: ReactNode;
  keypadRules: KeypadRules;
  onEnterValue: (value: number) => void;
  onClose: () => void;
}

/** Steps, syncs or types one value. Each change applies at once. */
export function ValueSelector({
  title,
  display,
  stepSizes,
  onStep,
  syncKey,
  modeKeys,
  keypadRules,
  onEnterValue,
  onClose,
}: ValueSelectorProps) {
  const { keyGap, columnWidth } = useSelectorLayout();
  const [isTyping, setIsTyping] = useState(false);

  function enterValue(value: number) {
    setIsTyping(false);
    onEnterValue(value);
  }

  return (
    <SelectorPanel onClose={onClose} title={title}>
      {isTyping ? (
        <KeypadEntry onCancel={() => setIsTyping(false)} onEnter={enterValue} rules={keypadRules} />
      ) : (
        <>
          <View style={[styles.columns, { gap: keyGap }]}>
            <View style={styles.display}>{display}</View>
            <View style={{ width: columnWidth, gap: keyGap }}>
              {stepSizes.map((stepSize) => (
                <SelectorKeyRow key={stepSize}>
                  {[-stepSize, stepSize].map((step) => (
                    <SelectorKey
                      key={step}
                      label={formatSignedNumber(step)}
                      labelStyle="numeral"
                      onTap={() => onStep(step)}
                    />
                  ))}
                </SelectorKeyRow>
              ))}
              <SelectorKeyRow>
                {syncKey}
                <SelectorKey
                  icon="keypad-outline"
                  label={SELECTOR_TEXT.type}
                  onTap={() => setIsTyping(true)}
                />
              </SelectorKeyRow>
            </View>
          </View>
          <SelectorKeyRow>
            {modeKeys}
            <SelectorKey label={COMMON_TEXT.done} onTap={onClose} variant="primary" />
          </SelectorKeyRow>
        </>
      )}
    </SelectorPanel>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  display: { flex: 1, justifyContent: "center" },
});
