import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { usePreferences } from "@/hooks/usePreferences";
import type { DisplayUnits } from "@/types/settings";
import { getUnitOptions } from "@/utils/units";

interface UnitControlProps {
  settingKey: keyof DisplayUnits;
  accessibilityLabel: string;
}

/** Changes a display unit from inside an editor, so that a manual can be copied as printed. */
export function UnitControl({ settingKey, accessibilityLabel }: UnitControlProps) {
  const unit = usePreferences((state) => state.settings[settingKey]);
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <SegmentedControl
      accessibilityLabel={accessibilityLabel}
      isCompact
      onSelect={(value) => updateSettings({ [settingKey]: value })}
      options={getUnitOptions(settingKey)}
      selectedValue={unit}
    />
  );
}
