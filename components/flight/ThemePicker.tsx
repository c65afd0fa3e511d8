import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { InstrumentButton } from "@/components/flight/InstrumentButton";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { THEME_NAMES } from "@/constants/palettes";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_ACCESSIBILITY_TEXT } from "@/i18n/flightText";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Rect } from "@/types/geometry";
import type { ThemeName } from "@/types/settings";

const THEME_ICONS: Record<ThemeName, IconName> = { day: "sunny", dark: "contrast", night: "moon" };
const THEME_LABELS = SETTINGS_TEXT.display.themes;
/** The options cover part of the horizon, so they close without a choice. */
const OPEN_DURATION_MS = 6000;
const OPTION_SIZE = { width: 64, height: 54 };
const OPTION_GAP = 4;

interface ThemeOptionProps {
  theme: ThemeName;
  isSelected: boolean;
  rect: Rect;
  scale: number;
  onSelect: () => void;
}

function ThemeOption({ theme, isSelected, rect, scale, onSelect }: ThemeOptionProps) {
  const color = isSelected ? "overlayAccent" : "overlayText";
  return (
    <>
      <GlassPanel
        aria-hidden
        border={isSelected ? "overlayAccent" : "glassEdge"}
        fill="overlayBackground"
        rect={rect}
        scale={scale}
        style={styles.option}
      >
        <AppIcon color={color} name={THEME_ICONS[theme]} size={19 * scale} />
        <InstrumentText color={color} size={13 * scale}>
          {THEME_LABELS[theme]}
        </InstrumentText>
      </GlassPanel>
      <InstrumentButton
        aria-selected={isSelected}
        label={THEME_LABELS[theme]}
        onTap={onSelect}
        rect={rect}
        scale={scale}
      />
    </>
  );
}

/** The theme button, and the three options that it opens beside the altitude tape. */
export function ThemePicker({ layout }: { layout: FlightLayout }) {
  const { themeButton, selectorArea, scale, isTablet } = layout;
  const selectedTheme = usePreferences((state) => state.settings.theme);
  const updateSettings = usePreferences((state) => state.updateSettings);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const timeoutId = setTimeout(() => setIsOpen(false), OPEN_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  function selectTheme(theme: ThemeName) {
    setIsOpen(false);
    updateSettings({ theme });
  }

  function getOptionRect(index: number): Rect {
    return {
      x: selectorArea.x + selectorArea.width - OPTION_SIZE.width,
      y: selectorArea.y + index * (OPTION_SIZE.height + OPTION_GAP),
      ...OPTION_SIZE,
    };
  }

  return (
    <>
      <GlassPanel
        cornerRadius={themeButton.height / 2}
        rect={themeButton}
        scale={scale}
        style={isTablet && styles.bareButton}
      >
        <AppIcon
          color="overlayAccent"
          name={THEME_ICONS[selectedTheme]}
          size={(isTablet ? 20 : 15) * scale}
        />
      </GlassPanel>
      <InstrumentButton
        accessibilityHint={FLIGHT_ACCESSIBILITY_TEXT.hints.theme}
        aria-expanded={isOpen}
        aria-valuetext={THEME_LABELS[selectedTheme]}
        isRepeatable={false}
        label={FLIGHT_ACCESSIBILITY_TEXT.labels.theme}
        onTap={() => setIsOpen(!isOpen)}
        rect={themeButton}
        scale={scale}
      />
      {isOpen
        ? THEME_NAMES.map((theme, index) => (
            <ThemeOption
              isSelected={theme === selectedTheme}
              key={theme}
              onSelect={() => selectTheme(theme)}
              rect={getOptionRect(index)}
              scale={scale}
              theme={theme}
            />
          ))
        : null}
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: 2 },
  // The data row has its own glass background.
  bareButton: { backgroundColor: "transparent", borderWidth: 0 },
});
