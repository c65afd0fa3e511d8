import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { CautionPanel } from "@/components/ui/CautionPanel";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { MAX_FLIGHT_COUNT } from "@/domain/flightLog/flightLogRecords";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";
import { useFlightLog } from "@/hooks/useFlightLog";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import { countAllFlights } from "@/store/flightLogStore";

function DamagedYearNotice({ profileId, year }: { profileId: string; year: number }) {
  const deleteDamagedYear = useFlightLog((state) => state.deleteDamagedYear);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteDamagedYear(profileId, year);
  }

  return (
    <CautionPanel {...TEXT.formatDamaged(year)}>
      <ActionButton
        label={TEXT.deleteDamaged}
        onPress={() => setIsConfirming(true)}
        variant="danger"
      />
      {isConfirming ? (
        <ConfirmDialog
          {...TEXT.formatDeleteDamaged(year)}
          cancelLabel={COMMON_TEXT.cancel}
          confirmLabel={TEXT.delete}
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeletion}
        />
      ) : null}
    </CautionPanel>
  );
}

interface FlightLogNoticesProps {
  profileId: string;
  damagedYears: readonly number[];
}

/** Reports a full log, flights that could not be logged yet, and damaged pages. */
export function FlightLogNotices({ profileId, damagedYears }: FlightLogNoticesProps) {
  const openLog = useFlightLog((state) => state.openLog);
  const isFull = useFlightLog((state) => countAllFlights(state) >= MAX_FLIGHT_COUNT);
  const isBlocked = useFlightLog((state) => state.blockingCause !== null);
  const waitingCount = useCurrentFlight(
    ({ unloggedFlights }) =>
      unloggedFlights.filter((flight) => (flight.profileId ?? profileId) === profileId).length
  );
  return (
    <>
      {isFull ? <CautionPanel {...TEXT.formatFull(MAX_FLIGHT_COUNT)} /> : null}
      {isBlocked && waitingCount > 0 ? (
        <CautionPanel {...TEXT.formatWaiting(waitingCount)}>
          {isFull ? null : (
            <ActionButton label={COMMON_TEXT.retry} onPress={() => openLog(profileId)} />
          )}
        </CautionPanel>
      ) : null}
      {damagedYears.map((year) => (
        <DamagedYearNotice key={year} profileId={profileId} year={year} />
      ))}
    </>
  );
}
