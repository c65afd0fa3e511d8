import { StyleSheet, View } from "react-native";
import { MessagePanel } from "@/components/settings/MessagePanel";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";
import { useAircraft } from "@/hooks/useAircraft";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import { STORAGE_TEXT } from "@/i18n/storageText";

const TEXT = SETTINGS_TEXT.aircraft;

/** The end of the aircraft list: the empty state, a plain button, or the reason it is disabled. */
export function CreateAircraftPrompt() {
  const openScreen = useOpenScreen();
  const profileCount = useAircraft((state) => state.aircraftList.length);
  const hasUnreadProfiles = useAircraft(
    (state) => state.profilesError !== null || state.unreadableProfiles.length > 0
  );
  const isEmpty = profileCount === 0 && !hasUnreadProfiles;
  const isAtLimit = profileCount >= MAX_PROFILE_COUNT;
  const createButton = (
    <ActionButton
      icon="add"
      isDisabled={isAtLimit}
      label={TEXT.create}
      onPress={() => openScreen("/aircraft/new")}
      style={styles.button}
      variant={isEmpty ? "primary" : "outlined"}
    />
  );

  if (isEmpty) {
    return (
      <MessagePanel detail={TEXT.emptyDetail} icon="aircraft" title={TEXT.emptyTitle}>
        {createButton}
      </MessagePanel>
    );
  }
  return (
    <View style={styles.footer}>
      {createButton}
      {isAtLimit ? (
        <AppText color="cautionText" style={styles.text} variant="caption">
          {STORAGE_TEXT.formatProfileLimit(MAX_PROFILE_COUNT)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, alignSelf: "stretch", borderRadius: CORNER_RADII.panel },
  text: { textAlign: "center" },
  footer: { gap: GAPS.sm },
});
