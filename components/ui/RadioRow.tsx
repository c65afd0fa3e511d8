import { AppIcon } from "@/components/ui/AppIcon";
import { type ListRowContent, PressableRow } from "@/components/ui/ListRow";

interface RadioRowProps extends ListRowContent {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowContent }: RadioRowProps) {
  return (
    <PressableRow {...rowContent} isChecked={isSelected} onPress={onSelect} role="radio">
      <AppIcon
        color={isSelected ? "accent" : "staleText"}
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={26}
      />
    </PressableRow>
  );
}
