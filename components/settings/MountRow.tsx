import { ChoiceRow } from "@/components/settings/ChoiceRow";
import { usePreferences } from "@/hooks/usePreferences";
import { MOUNT_TEXT } from "@/i18n/mountText";

const TEXT = MOUNT_TEXT.row;

export function MountRow() {
  const mountType = usePreferences((state) => state.settings.mountType);
  return (
    <ChoiceRow
      detail={TEXT.details[mountType]}
      icon="phone-landscape-outline"
      options={[
        { value: "fixed", label: TEXT.types.fixed },
        { value: "yoke", label: TEXT.types.yoke },
      ]}
      settingKey="mountType"
      title={TEXT.title}
    />
  );
}
