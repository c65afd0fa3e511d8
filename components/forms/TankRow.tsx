import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FieldButton } from "@/components/forms/FieldButton";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { FieldRow } from "@/components/forms/FieldRow";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import type { FormField } from "@/domain/aircraft/formFields";
import { MIN_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import { TANKS_FORM_TEXT as TEXT } from "@/i18n/formText";

const BADGE_WIDTH = 60;
const INLINE_ACTIONS_MIN_WIDTH = 550;

function ChannelBadge({ channel, hasLabel }: { channel: number; hasLabel: boolean }) {
  const { controlHeight } = useFormLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={TEXT.formatChannel(channel)}
      style={{ width: BADGE_WIDTH * fontScale }}
    >
      {hasLabel ? <FieldLabel label={TEXT.channelLabel} /> : null}
      <Panel
        border="accentPanel"
        fill="accentPanel"
        style={[styles.badge, { minHeight: controlHeight }]}
      >
        <AppText color="accent" variant="label">
          {TEXT.formatShortChannel(channel)}
        </AppText>
      </Panel>
    </View>
  );
}

interface TankRowProps {
  index: number;
  tankCount: number;
  fields: readonly FormField[];
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
}

export function TankRow({ index, tankCount, fields, onMove, onDelete }: TankRowProps) {
  const hasInlineActions = useFormLayout().scaledWidth >= INLINE_ACTIONS_MIN_WIDTH;
  const channel = index + 1;
  const isFirstRow = index === 0;
  const actions = (
    <View style={styles.actions}>
      <FieldButton
        accessibilityLabel={TEXT.formatMoveUp(channel)}
        icon="arrow-up"
        isDisabled={isFirstRow}
        onPress={() => onMove(index - 1)}
      />
      <FieldButton
        accessibilityLabel={TEXT.formatMoveDown(channel)}
        icon="arrow-down"
        isDisabled={index === tankCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <FieldButton
        accessibilityLabel={TEXT.formatDelete(channel)}
        color="warningText"
        icon="trash-outline"
        isDisabled={tankCount <= MIN_TANK_COUNT}
        onPress={onDelete}
      />
    </View>
  );
  return (
    <>
      <FieldRow
        fields={fields}
        hasLabels={isFirstRow}
        leading={<ChannelBadge channel={channel} hasLabel={isFirstRow} />}
        trailing={hasInlineActions ? actions : null}
      />
      {hasInlineActions ? null : actions}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: "center",
    alignItems: "center",
    borderRadius: CORNER_RADII.control,
  },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: GAPS.xs },
});
