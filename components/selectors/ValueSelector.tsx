import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeypadEntry, type KeypadRules } from "@/components/selectors/KeypadEntry";
import { SelectorKey, SelectorKeyRow } from "@/components/selectors/SelectorKey";
import { SelectorPanel } from "@/components/selectors/SelectorPanel";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { COMMON_TEXT } from "@/i18n/commonText";
import { SELECTOR_TEXT } from "@/i18n/flightText";
import { formatSignedNumber } from "@/utils/format";

interface ValueSelectorProps {
  title: string;
  stepSizes: readonly number[];
  onStep: (step: number) => void;
  /** The key that copies the live value, which is null while there is no reliable one. */
  syncKey: { label: string; value: number | null };
  keypadRules: KeypadRules;
  onSetValue: (value: number) => void;
  onClose: () => void;
  /** Renders the value beside the keys. The content calls `reportInput` when the pilot uses it. */
  renderContent: (reportInput: () => void) => ReactNode;
}

/** Steps, syncs or types one value. Each change applies at once. */
export function ValueSelector({
  title,
  stepSizes,
  onStep,
  syncKey,
  keypadRules,
  onSetValue,
  onClose,
  renderContent,
}: ValueSelectorProps) {
  const { keyColumnStyle } = useSelectorLayout();
  const [isTyping, setIsTyping] = useState(false);
  const [inputCount, setInputCount] = useState(0);

  function reportInput() {
    setInputCount((count) => count + 1);
  }

  function changeTypingMode(nextIsTyping: boolean) {
    reportInput();
    setIsTyping(nextIsTyping);
  }

  function applyStep(step: number) {
    reportInput();
    onStep(step);
  }

  function applyValue(value: number | null) {
    changeTypingMode(false);
    if (value !== null) {
      onSetValue(value);
    }
  }

  return (
    <SelectorPanel inputCount={inputCount} onClose={onClose} title={title}>
      {isTyping ? (
        <KeypadEntry
          onCancel={() => changeTypingMode(false)}
          onEnter={applyValue}
          onInput={reportInput}
          rules={keypadRules}
        />
      ) : (
        <>
          <View style={styles.content}>{renderContent(reportInput)}</View>
          <View style={keyColumnStyle}>
            {stepSizes.map((stepSize) => (
              <SelectorKeyRow key={stepSize}>
                {[-stepSize, stepSize].map((step) => (
                  <SelectorKey
                    key={step}
                    label={formatSignedNumber(step)}
                    labelStyle="numeral"
                    onTap={() => applyStep(step)}
                  />
                ))}
              </SelectorKeyRow>
            ))}
            <SelectorKey
              isDisabled={syncKey.value === null}
              label={syncKey.label}
              onTap={() => applyValue(syncKey.value)}
            />
            <SelectorKey
              icon="keypad-outline"
              label={SELECTOR_TEXT.type}
              onTap={() => changeTypingMode(true)}
            />
            <SelectorKey label={COMMON_TEXT.done} onTap={onClose} variant="primary" />
          </View>
        </>
      )}
    </SelectorPanel>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "center" },
});
