import { ListRow, type ListRowContent } from "@/components/ui/ListRow";
import { SegmentedControl, type SegmentOption } from "@/components/ui/SegmentedControl";
import { usePreferences } from "@/hooks/usePreferences";
import type { AppSettings, DisplayUnits } from "@/types/settings";

type ChoiceKey = keyof DisplayUnits | "theme" | "trackReference" | "mountType";

interface ChoiceRowProps<Key extends ChoiceKey> extends ListRowContent {
  settingKey: Key;
  options: readonly SegmentOption<AppSettings[Key]>[];
}

/** Binds a segmented control to one setting. */
export function ChoiceRow<Key extends ChoiceKey>({
  settingKey,
  options,
  ...rowContent
}: ChoiceRowProps<Key>) {
  const selectedValue = usePreferences((state) => state.settings[settingKey]);
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <ListRow {...rowContent}>
      <SegmentedControl
        accessibilityLabel={rowContent.title}
        onSelect={(value) => updateSettings({ [settingKey]: value })}
        options={options}
        selectedValue={selectedValue}
      />
    </ListRow>
  );
}
