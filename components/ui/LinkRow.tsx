import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { type ListRowContent, PressableRow } from "@/components/ui/ListRow";
import type { ColorName } from "@/constants/palettes";

interface LinkRowProps extends ListRowContent {
  value?: string;
  valueColor?: ColorName;
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ value, valueColor = "secondaryText", ...rowProps }: LinkRowProps) {
  return (
    <PressableRow {...rowProps} accessibilityHint={value} role="button">
      <AppText color={valueColor} variant="caption">
        {value}
      </AppText>
      <AppIcon color="secondaryText" name="chevron-forward" size={20} />
    </PressableRow>
  );
}
