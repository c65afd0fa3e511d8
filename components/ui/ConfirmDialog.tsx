import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppDialog } from "@/components/ui/AppDialog";
import { AppText } from "@/components/ui/AppText";
import { GAPS } from "@/constants/layout";

interface ConfirmDialogProps {
  title: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Requests confirmation of an action that discards data. */
export function ConfirmDialog({
  title,
  detail,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}: ConfirmDialogProps) {
  return (
    <AppDialog onClose={onCancel} title={title}>
      <AppText color="secondaryText">{detail}</AppText>
      <View style={styles.actions}>
        <ActionButton label={cancelLabel} onPress={onCancel} style={styles.button} />
        <ActionButton
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
          variant="destructive"
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: GAPS.md, marginTop: GAPS.sm },
  button: { flex: 1 },
});
