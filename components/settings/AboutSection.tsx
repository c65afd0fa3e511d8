import { StyleSheet, View } from "react-native";
import { AppLogo } from "@/components/settings/AppLogo";
import { NoticeList } from "@/components/settings/NoticeList";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { GAPS } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppContext";
import { COMMON_TEXT } from "@/i18n/commonText";
import { NOTICE_TEXT } from "@/i18n/settingsText";

/** The notice, the version and the privacy statement. */
export function AboutSection() {
  const { appVersion } = useAppContext().services;
  return (
    <ListGroup title={NOTICE_TEXT.title}>
      <View style={styles.notice}>
        <NoticeList />
      </View>
      <View accessible style={styles.versionRow}>
        <AppLogo size={40} />
        <View style={styles.versionText}>
          <AppText variant="label">{`${COMMON_TEXT.appName} ${appVersion}`}</AppText>
          <AppText color="secondaryText" variant="caption">
            {NOTICE_TEXT.privacy}
          </AppText>
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  notice: { gap: GAPS.md, padding: GAPS.md },
  versionRow: { flexDirection: "row", alignItems: "center", gap: GAPS.md, padding: GAPS.md },
  versionText: { flex: 1 },
});
