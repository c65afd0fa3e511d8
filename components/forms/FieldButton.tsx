import type { ComponentProps } from "react";
import { useEditorContext } from "@/components/forms/editorContext";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { IconButton } from "@/components/ui/IconButton";
import { OUTLINE_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** A filled icon button with the height of an input. */
export function FieldButton({
  style,
  isDisabled,
  ...buttonProps
}: ComponentProps<typeof IconButton>) {
  const palette = usePalette();
  const { controlHeight } = useFormLayout();
  const { isSaving } = useEditorContext();
  const frame = {
    width: controlHeight,
    height: controlHeight,
    borderWidth: OUTLINE_WIDTH,
    borderColor: palette.outline,
    backgroundColor: palette.raisedPanel,
  };
  return (
    <IconButton
      color="accent"
      {...buttonProps}
      isDisabled={isDisabled || isSaving}
      style={[frame, style]}
    />
  );
}
