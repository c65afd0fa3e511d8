import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EDITOR_TEXT } from "@/i18n/formText";

interface ExitDialogProps {
  isSaving: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

/**
 * Requests confirmation before an edited form closes. A pending save cannot be discarded, so its
 * text differs.
 */
export function ExitDialog({ isSaving, ...handlers }: ExitDialogProps) {
  return (
    <ConfirmDialog
      {...(isSaving ? EDITOR_TEXT.savingExit : EDITOR_TEXT.unsavedExit)}
      {...handlers}
    />
  );
}
