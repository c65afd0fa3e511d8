import { useState } from "react";
import { ActionButton, type ButtonVariant } from "@/components/ui/ActionButton";
import { useAppContext } from "@/hooks/useAppContext";
import { COMMON_TEXT } from "@/i18n/commonText";

/** Repeats the rejected reads of the settings and the aircraft. */
export function RetryReadButton({ variant }: { variant?: ButtonVariant }) {
  const { aircraft } = useAppContext().stores;
  const [isReading, setIsReading] = useState(false);

  async function retryReads() {
    setIsReading(true);
    await aircraft.getState().retryReads();
    setIsReading(false);
  }

  return (
    <ActionButton
      icon="refresh"
      isBusy={isReading}
      label={COMMON_TEXT.retry}
      onPress={retryReads}
      variant={variant}
    />
  );
}
