export type AlertLevel = "warning" | "caution";

/** An active alert of the flight display's slot. */
export interface RankedAlert {
  id: string;
  level: AlertLevel;
  /** A newline marks where the text can wrap. */
  text: string;
  /** The page that a tap on the alert opens. */
  page: "engine" | null;
  isAcknowledged: boolean;
}
