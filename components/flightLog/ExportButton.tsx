import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { formatCsvFileName, formatFlightsCsv } from "@/domain/flightLog/flightCsv";
import { useAppContext } from "@/hooks/useAppContext";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { useShowToast } from "@/hooks/useShowToast";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";
import type { LoggedFlight } from "@/types/flightLog";

interface ExportButtonProps {
  profile: AircraftProfile;
  flights: readonly LoggedFlight[];
}

/** Offers `flights` to the system's share sheet as a CSV file. */
export function ExportButton({ profile, flights }: ExportButtonProps) {
  const { shareCsvFile } = useAppContext().services;
  const units = useDisplayUnits();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  async function exportFlights() {
    setIsSharing(true);
    try {
      await shareCsvFile(formatCsvFileName(profile), formatFlightsCsv(profile, flights, units));
    } catch {
      showToast({ kind: "error", text: TEXT.failures.export });
    }
    setIsSharing(false);
  }

  return (
    <ActionButton
      icon="share-outline"
      isBusy={isSharing}
      label={TEXT.export}
      onPress={exportFlights}
    />
  );
}
