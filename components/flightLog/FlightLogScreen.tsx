import { useRouter } from "expo-router";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ExportButton } from "@/components/flightLog/ExportButton";
import { FlightLogContents } from "@/components/flightLog/FlightLogContents";
import { getHoursEditorHref } from "@/components/shell/routeHrefs";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useFlightLog, useOpenedFlightLog } from "@/hooks/useFlightLog";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { usePalette } from "@/hooks/usePalette";
import { useShowToast } from "@/hooks/useShowToast";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";

function UnreadLog({ profileId }: { profileId: string }) {
  const openLog = useFlightLog((state) => state.openLog);
  const showToast = useShowToast();

  async function repeatRead() {
    if (!(await openLog(profileId))) {
      showToast({ kind: "error", text: TEXT.failures.read });
    }
  }

  return (
    <EmptyState {...TEXT.unread} icon="alert-circle-outline" isCaution>
      <ActionButton
        icon="refresh"
        label={COMMON_TEXT.retry}
        onPress={repeatRead}
        variant="primary"
      />
    </EmptyState>
  );
}

export function FlightLogScreen({ profile }: { profile: AircraftProfile }) {
  const router = useRouter();
  const palette = usePalette();
  const openScreen = useOpenScreen();
  const { summary, list } = useOpenedFlightLog(profile.id);
  const closeScreen = () => router.dismissTo("/");

  if (list === null || list === "rejected" || summary === null) {
    return (
      <>
        <ScreenHeader onBack={closeScreen} title={TEXT.title} />
        {list === null ? (
          <ActivityIndicator aria-label={TEXT.loading} color={palette.accent} style={styles.fill} />
        ) : (
          <UnreadLog profileId={profile.id} />
        )}
      </>
    );
  }
  return (
    <>
      <ScreenHeader onBack={closeScreen} title={TEXT.title}>
        <ActionButton
          icon="flag-outline"
          label={TEXT.goal}
          onPress={() => openScreen(getHoursEditorHref(profile.id))}
        />
        {list.flights.length > 0 && <ExportButton flights={list.flights} profile={profile} />}
      </ScreenHeader>
      <FlightLogContents list={list} profile={profile} summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
