import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldButton } from "@/components/forms/FieldButton";
import { FieldRow } from "@/components/forms/FieldRow";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { LevelSlider } from "@/components/fuel/sheet/LevelSlider";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";
import { getUnitSymbol } from "@/domain/aircraft/fieldUnits";
import type { LevelControl } from "@/domain/fuel/fuelForm";
import { usePalette } from "@/hooks/usePalette";
import { SET_FUEL_TEXT as TEXT } from "@/i18n/setFuelText";

const MAX_SHORT_NAME_LENGTH = 8;
/** A narrower sheet omits the capacity beneath the name. */
const CAPACITY_MIN_WIDTH = 700;

/** The four ways to enter one tank's level: typing, the step keys, the slider and Full. */
export function TankLevelCard({ control }: { control: LevelControl }) {
  const { tank, field, fullText, getFraction, getSteppedText, getSliderText } = control;
  const palette = usePalette();
  const { isTablet, fieldGap, scaledWidth } = useFormLayout();
  const { setValue, getValues } = useFormContext();
  const text: string = useWatch({ name: field.path });
  const fraction = getFraction(text);
  const unitSymbol = getUnitSymbol(field.unit);
  const isFull = text === fullText;

  function setText(nextText: string) {
    setValue(field.path, nextText, { shouldDirty: true, shouldTouch: true });
  }

  function stepLevel(direction: -1 | 1) {
    setText(getSteppedText(getValues(field.path), direction));
  }

  return (
    <Panel style={[styles.card, { padding: isTablet ? GAPS.xl : GAPS.md, gap: fieldGap }]}>
      <FieldRow
        fields={[field]}
        hasLabels={false}
        leading={
          <>
            <View style={styles.name}>
              <AppText variant={tank.name.length > MAX_SHORT_NAME_LENGTH ? "label" : "heading"}>
                {tank.name}
              </AppText>
              {scaledWidth < CAPACITY_MIN_WIDTH ? null : (
                <AppText color="secondaryText" variant="caption">
                  {TEXT.formatCapacity(`${fullText} ${unitSymbol}`)}
                </AppText>
              )}
            </View>
            <FieldButton
              accessibilityLabel={TEXT.formatDecrease(tank.name)}
              icon="remove"
              isDisabled={fraction === 0}
              onPress={() => stepLevel(-1)}
            />
          </>
        }
        trailing={
          <FieldButton
            accessibilityLabel={TEXT.formatIncrease(tank.name)}
            icon="add"
            isDisabled={fraction === 1}
            onPress={() => stepLevel(1)}
          />
        }
      />
      <View style={[styles.sliderRow, { gap: fieldGap }]}>
        <LevelSlider
          fraction={fraction}
          label={TEXT.formatSlider(tank.name)}
          onChange={(nextFraction) => setText(getSliderText(nextFraction))}
          onStep={stepLevel}
          scaleMarks={control.scaleMarks}
          valueText={fraction === null ? "" : `${text} ${unitSymbol}`}
        />
        <ActionButton
          accessibilityLabel={TEXT.formatFull(tank.name)}
          label={TEXT.full}
          onPress={() => setText(fullText)}
          style={isFull && { borderColor: palette.accent, backgroundColor: palette.accentPanel }}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  name: { flex: 0.86, alignSelf: "center" },
  sliderRow: { flexDirection: "row", alignItems: "center" },
});
