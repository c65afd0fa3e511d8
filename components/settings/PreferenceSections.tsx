import { AttitudeLevelRow } from "@/components/settings/AttitudeLevelRow";
import { ChoiceRow } from "@/components/settings/ChoiceRow";
import { DemoModeRow } from "@/components/settings/DemoModeRow";
import { SoundSection } from "@/components/settings/SoundSection";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { THEME_NAMES } from "@/constants/palettes";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { usePreferences } from "@/hooks/usePreferences";
import { MOUNT_TEXT } from "@/i18n/mountText";
import { SENSOR_SOURCE_TEXT, SETTINGS_TEXT } from "@/i18n/settingsText";
import { getUnitOptions } from "@/utils/units";

function DisplaySection() {
  const text = SETTINGS_TEXT.display;
  return (
    <ListGroup title={text.heading}>
      <ChoiceRow
        icon="contrast-outline"
        options={THEME_NAMES.map((value) => ({ value, label: text.themes[value] }))}
        settingKey="theme"
        title={text.theme}
      />
      <ChoiceRow
        icon="speedometer-outline"
        options={getUnitOptions("speedUnit")}
        settingKey="speedUnit"
        title={text.speed}
      />
      <ChoiceRow
        icon="compass-outline"
        options={[
          { value: "magnetic", label: text.trackReferences.magnetic },
          { value: "true", label: text.trackReferences.true },
        ]}
        settingKey="trackReference"
        title={text.trackReference}
      />
      <DemoModeRow />
    </ListGroup>
  );
}

function MountRow() {
  const text = MOUNT_TEXT.row;
  const mountType = usePreferences((state) => state.settings.mountType);
  return (
    <ChoiceRow
      detail={text.details[mountType]}
      icon="phone-landscape-outline"
      options={[
        { value: "fixed", label: text.types.fixed },
        { value: "yoke", label: text.types.yoke },
      ]}
      settingKey="mountType"
      title={text.title}
    />
  );
}

function SensorsSection() {
  const sensorSource = usePreferences((state) => state.settings.sensorSource);
  const openScreen = useOpenScreen();
  return (
    <ListGroup title={SETTINGS_TEXT.sensors.heading}>
      <MountRow />
      <AttitudeLevelRow />
      <LinkRow
        icon="hardware-chip-outline"
        onPress={() => openScreen("/sensor-source")}
        title={SENSOR_SOURCE_TEXT.title}
        value={SENSOR_SOURCE_TEXT.sources[sensorSource].shortTitle}
      />
    </ListGroup>
  );
}

function EngineUnitsSection() {
  const text = SETTINGS_TEXT.engineUnits;
  return (
    <ListGroup title={text.heading}>
      <ChoiceRow
        icon="thermometer-outline"
        options={getUnitOptions("temperatureUnit")}
        settingKey="temperatureUnit"
        title={text.temperature}
      />
      <ChoiceRow
        icon="contract-outline"
        options={getUnitOptions("pressureUnit")}
        settingKey="pressureUnit"
        title={text.pressure}
      />
      <ChoiceRow
        icon="water-outline"
        options={getUnitOptions("volumeUnit")}
        settingKey="volumeUnit"
        title={text.volume}
      />
    </ListGroup>
  );
}

export function PreferenceSections() {
  return (
    <>
      <DisplaySection />
      <SensorsSection />
      <SoundSection />
      <EngineUnitsSection />
    </>
  );
}
