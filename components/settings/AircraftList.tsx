import { type ReactNode, useState } from "react";
import { FlatList, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AircraftCard } from "@/components/settings/AircraftCard";
import { AircraftMenu } from "@/components/settings/AircraftMenu";
import { CreateAircraftPrompt } from "@/components/settings/CreateAircraftPrompt";
import { UnreadableProfileCard, UnreadRecordPanels } from "@/components/settings/StorageProblems";
import { AppText } from "@/components/ui/AppText";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { GAPS } from "@/constants/layout";
import { useAircraft } from "@/hooks/useAircraft";
import { usePreferences } from "@/hooks/usePreferences";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft } from "@/types/aircraft";

/** The list mounts only the cards within this many viewport heights. */
const WINDOW_SIZE = 5;

interface AircraftListProps {
  contentStyle: StyleProp<ViewStyle>;
  sectionGap: number;
  /** Sections that scroll with the list, after it. */
  children: ReactNode;
}

export function AircraftList({ contentStyle, sectionGap, children }: AircraftListProps) {
  const aircraftList = useAircraft((state) => state.aircraftList);
  const unreadableProfiles = useAircraft((state) => state.unreadableProfiles);
  const activeProfileId = usePreferences((state) => state.settings.activeProfileId);
  const [menuAircraft, setMenuAircraft] = useState<Aircraft | null>(null);
  const isSelectionRequired =
    aircraftList.length > 0 && !aircraftList.some(({ profile }) => profile.id === activeProfileId);

  return (
    <>
      <FlatList
        contentContainerStyle={contentStyle}
        data={aircraftList}
        keyExtractor={({ profile }) => profile.id}
        ListFooterComponent={
          <View style={{ gap: sectionGap }}>
            <View>
              {unreadableProfiles.map((profile, index) => (
                // biome-ignore lint/suspicious/noArrayIndexKey: an unreadable entry has no reliable id.
                <UnreadableProfileCard key={index} profile={profile} />
              ))}
              <CreateAircraftPrompt />
            </View>
            {children}
          </View>
        }
        ListHeaderComponent={
          <View>
            <SectionHeading title={SETTINGS_TEXT.aircraft.heading} />
            <UnreadRecordPanels />
            {isSelectionRequired ? (
              <AppText color="cautionText" style={styles.selectionHint} variant="caption">
                {SETTINGS_TEXT.aircraft.noneActive}
              </AppText>
            ) : null}
          </View>
        }
        renderItem={({ item }) => <AircraftCard aircraft={item} onOpenMenu={setMenuAircraft} />}
        testID="aircraft-list"
        windowSize={WINDOW_SIZE}
      />
      {menuAircraft ? (
        <AircraftMenu aircraft={menuAircraft} onClose={() => setMenuAircraft(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  selectionHint: { marginBottom: GAPS.sm },
});
