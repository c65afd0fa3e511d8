import type { Href } from "expo-router";
import { getFlightLogHref } from "@/components/shell/routeHrefs";
import { LinkRow } from "@/components/ui/LinkRow";
import { calculateTotalMin, formatHours } from "@/domain/flightLog/flightFormat";
import { useFlightLogSummary } from "@/hooks/useFlightLog";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";

interface FlightLogLinkProps {
  profileId: string;
  onOpen: (href: Href) => void;
}

/** A row with the aircraft's number of flights and total hours, which opens its log. */
export function FlightLogLink({ profileId, onOpen }: FlightLogLinkProps) {
  const summary = useFlightLogSummary(profileId);
  return (
    <LinkRow
      icon="book-outline"
      onPress={() => onOpen(getFlightLogHref(profileId))}
      title={TEXT.title}
      value={
        summary === null
          ? TEXT.unreadLabel
          : `${TEXT.formatFlightCount(summary.flightCount)} · ${TEXT.formatHours(formatHours(calculateTotalMin(summary)))}`
      }
      valueColor={summary === null ? "cautionText" : "secondaryText"}
    />
  );
}
