import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FlightLogLink } from "@/components/flightLog/FlightLogLink";
import { getEditorLinks } from "@/components/settings/editorLinks";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppDialog } from "@/components/ui/AppDialog";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { GAPS } from "@/constants/layout";
import { useAircraft } from "@/hooks/useAircraft";
import { useFlightLogSummary } from "@/hooks/useFlightLog";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FLIGHT_LOG_TEXT } from "@/i18n/flightLogText";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft } from "@/types/aircraft";

const TEXT = SETTINGS_TEXT.aircraft;

/** Offers the editors, the flights, duplicate and delete. Delete replaces the menu with a confirmation. */
export function AircraftMenu({ aircraft, onClose }: { aircraft: Aircraft; onClose: () => void }) {
  const duplicateProfile = useAircraft((state) => state.duplicateProfile);
  const deleteProfile = useAircraft((state) => state.deleteProfile);
  const openScreen = useOpenScreen();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, name } = aircraft.profile;
  const flightCount = useFlightLogSummary(id)?.flightCount ?? null;

  function runAction(action: () => unknown) {
    onClose();
    action();
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        cancelLabel={COMMON_TEXT.cancel}
        confirmLabel={TEXT.delete}
        detail={FLIGHT_LOG_TEXT.formatAircraftDeletion(flightCount)}
        onCancel={onClose}
        onConfirm={() => runAction(() => deleteProfile(id))}
        title={TEXT.formatDeleteTitle(name)}
      />
    );
  }
  return (
    <AppDialog onClose={onClose} title={name}>
      <ListGroup>
        {getEditorLinks(aircraft).map(({ label, icon, href, problem }) => (
          <LinkRow
            icon={icon}
            key={label}
            onPress={() => runAction(() => openScreen(href))}
            title={label}
            value={problem ? TEXT.problemLabels[problem] : undefined}
            valueColor="cautionText"
          />
        ))}
        <FlightLogLink onOpen={(href) => runAction(() => openScreen(href))} profileId={id} />
      </ListGroup>
      {/* Delete is on the side of the confirmation's Cancel, so a double tap cannot confirm it. */}
      <View style={styles.actions}>
        <ActionButton
          icon="trash-outline"
          label={TEXT.delete}
          onPress={() => setIsConfirmingDelete(true)}
          style={styles.button}
          variant="danger"
        />
        <ActionButton
          icon="copy-outline"
          label={TEXT.duplicate}
          onPress={() => runAction(() => duplicateProfile(id))}
          style={styles.button}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: GAPS.md },
  button: { flex: 1 },
});
