import { ActionButton } from "@/components/ui/ActionButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import { useShowToast } from "@/hooks/useShowToast";
import { ALERT_SLOT_TEXT, SOUND_TEXT as TEXT } from "@/i18n/alertText";
import type { AlertLevel } from "@/types/alerts";

function TestSoundButton({ level, isDisabled }: { level: AlertLevel; isDisabled: boolean }) {
  const { playAlertSound } = useAppContext().services;
  const showToast = useShowToast();
  const levelName = ALERT_SLOT_TEXT.levels[level];

  function testSound() {
    playAlertSound(level).catch(() => showToast({ kind: "error", text: TEXT.testFailure }));
  }

  return (
    <ActionButton
      accessibilityLabel={TEXT.formatTestLabel(levelName)}
      isDisabled={isDisabled}
      label={levelName}
      onPress={testSound}
    />
  );
}

export function SoundSection() {
  const isSoundEnabled = usePreferences((state) => state.settings.isSoundEnabled);
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <ListGroup title={TEXT.heading}>
      <SwitchRow
        detail={isSoundEnabled ? TEXT.detail.on : TEXT.detail.off}
        icon={isSoundEnabled ? "volume-high-outline" : "volume-mute-outline"}
        isOn={isSoundEnabled}
        onChange={(isOn) => updateSettings({ isSoundEnabled: isOn })}
        title={TEXT.title}
      />
      {/* A test that played while Sound is off would suggest that alerts are audible. */}
      <ListRow icon="headset-outline" title={TEXT.testTitle}>
        <TestSoundButton isDisabled={!isSoundEnabled} level="warning" />
        <TestSoundButton isDisabled={!isSoundEnabled} level="caution" />
      </ListRow>
    </ListGroup>
  );
}
