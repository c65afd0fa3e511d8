import { useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { CautionPanel } from "@/components/ui/CautionPanel";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { RetryReadButton } from "@/components/ui/RetryReadButton";
import { GAPS } from "@/constants/layout";
import { useAircraft } from "@/hooks/useAircraft";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { UnreadableProfile } from "@/types/aircraft";

const TEXT = SETTINGS_TEXT.aircraft;

/** Reports a `settings` or `profiles` record that could not be read. */
export function UnreadRecordPanels() {
  const areSettingsUnread = usePreferences((state) => state.isUnread);
  const profilesError = useAircraft((state) => state.profilesError);
  return (
    <>
      {areSettingsUnread ? (
        <CautionPanel {...STORAGE_TEXT.unread.settings} style={styles.panel}>
          <RetryReadButton />
        </CautionPanel>
      ) : null}
      {profilesError === "rejected" ? (
        <CautionPanel {...STORAGE_TEXT.unread.profiles} style={styles.panel}>
          <RetryReadButton />
        </CautionPanel>
      ) : null}
      {profilesError === "corrupt" ? (
        <CautionPanel {...STORAGE_TEXT.corrupt.profiles} style={styles.panel} />
      ) : null}
    </>
  );
}

export function UnreadableProfileCard({ profile }: { profile: UnreadableProfile }) {
  const deleteUnreadableProfile = useAircraft((state) => state.deleteUnreadableProfile);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = profile.name ?? TEXT.unnamed;

  function deleteProfile() {
    setIsConfirming(false);
    deleteUnreadableProfile(profile);
  }

  return (
    <CautionPanel detail={TEXT.unreadableDetail} style={styles.panel} title={name}>
      <ActionButton
        accessibilityLabel={TEXT.formatDeleteLabel(name)}
        icon="trash-outline"
        label={TEXT.delete}
        onPress={() => setIsConfirming(true)}
        variant="danger"
      />
      {isConfirming ? (
        <ConfirmDialog
          cancelLabel={COMMON_TEXT.cancel}
          confirmLabel={TEXT.delete}
          detail={TEXT.deleteUnreadableDetail}
          onCancel={() => setIsConfirming(false)}
          onConfirm={deleteProfile}
          title={TEXT.formatDeleteTitle(name)}
        />
      ) : null}
    </CautionPanel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: GAPS.sm },
});
