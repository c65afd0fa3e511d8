import { StyleSheet } from "react-native";
import type { FieldNavigation } from "@/components/forms/useFieldNavigation";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { EDITOR_TEXT } from "@/i18n/formText";

/**
 * Replaces the return key that the iOS number pad lacks. It is in the header, because a landscape
 * phone has no height for a toolbar above the keyboard.
 */
export function KeyboardControls({ navigation }: { navigation: FieldNavigation }) {
  const { hasPreviousField, hasNextField, moveFocus, stopEditing } = navigation;
  return (
    <Panel fill="raisedPanel" style={styles.group}>
      <IconButton
        accessibilityLabel={EDITOR_TEXT.previousField}
        color="accent"
        icon="chevron-back"
        isDisabled={!hasPreviousField}
        onPress={() => moveFocus(-1)}
      />
      <IconButton
        accessibilityLabel={EDITOR_TEXT.nextField}
        color="accent"
        icon="chevron-forward"
        isDisabled={!hasNextField}
        onPress={() => moveFocus(1)}
      />
      <ActionButton
        accessibilityLabel={EDITOR_TEXT.hideKeyboard}
        icon="keypad"
        label={EDITOR_TEXT.hide}
        onPress={stopEditing}
        style={styles.hideButton}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderWidth: 0, borderRadius: CORNER_RADII.control },
  hideButton: { borderWidth: 0, paddingHorizontal: GAPS.md },
});
