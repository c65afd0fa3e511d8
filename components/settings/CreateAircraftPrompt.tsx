import { StyleSheet, View } from "react-native";
import { useOpenScreen } from "@/components/settings/useOpenScreen";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import { STORAGE_TEXT } from "@/i18n/storageText";

const TEXT = SETTINGS_TEXT.aircraft;

/** The end of the aircraft list: the empty state, a plain button, or the reason it is disabled. */
export function CreateAircraftPrompt({ profileCount }: { profileCount: number }) {
  const openScreen = useOpenScreen();
  const isEmpty = profileCount === 0;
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
      <Panel style={styles.emptyPanel}>
        <Panel border="accent" fill="accentPanel" style={styles.iconPanel}>
          <AppIcon name="airplane" size={32} />
        </Panel>
        <AppText role="heading" style={styles.text} variant="title">
          {TEXT.emptyTitle}
        </AppText>
        <AppText color="secondaryText" style={[styles.text, styles.emptyDetail]} variant="caption">
          {TEXT.emptyDetail}
        </AppText>
        {createButton}
      </Panel>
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
  emptyPanel: { alignItems: "center", gap: GAPS.sm, padding: GAPS.xl },
  iconPanel: { padding: GAPS.lg, marginBottom: GAPS.xs, borderRadius: CORNER_RADII.dialog },
  text: { textAlign: "center" },
  emptyDetail: { maxWidth: 340, marginBottom: GAPS.md },
  footer: { gap: GAPS.sm },
});
