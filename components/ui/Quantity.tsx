import { AppText } from "@/components/ui/AppText";
import type { ColorName } from "@/constants/palettes";
import type { TextVariant } from "@/constants/typography";
import { NO_BREAK_SPACE } from "@/utils/format";

interface QuantityProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A bold numeral with a small unit on its baseline. */
export function Quantity({ value, unit, variant = "numeral", color }: QuantityProps) {
  return (
    <AppText color={color} variant={variant}>
      {value}
      {unit ? (
        <AppText color="secondaryText" variant="caption">
          {NO_BREAK_SPACE + unit}
        </AppText>
      ) : null}
    </AppText>
  );
}
