import { Keyboard } from "react-native";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { usePreferences } from "@/hooks/usePreferences";
import type { DisplayUnits, Unit } from "@/types/settings";
import { getUnitOptions } from "@/utils/units";

interface UnitControlProps {
  settingKey: keyof DisplayUnits;
  accessibilityLabel: string;
}

/** Changes a display unit from inside an editor, so that a manual can be copied as printed. */
export function UnitControl({ settingKey, accessibilityLabel }: UnitControlProps) {
  const unit = usePreferences((state) => state.settings[settingKey]);
  const updateSettings = usePreferences((state) => state.updateSettings);

  function selectUnit(selectedUnit: Unit) {
    // The keyboard would hide the fields that change, and the toast that explains them.
    Keyboard.dismiss();
    updateSettings({ [settingKey]: selectedUnit });
  }

  return (
    <SegmentedControl
      accessibilityLabel={accessibilityLabel}
      isCompact
      onSelect={selectUnit}
      options={getUnitOptions(settingKey)}
      selectedValue={unit}
    />
  );
}
