import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/ui/AppIcon";
import { DetailedLabel } from "@/components/ui/DetailedLabel";
import { IconTile } from "@/components/ui/IconTile";
import { GAPS } from "@/constants/layout";
import { NOTICE_TEXT } from "@/i18n/settingsText";

interface NoticeItemProps {
  icon: IconName;
  title: string;
  detail: string;
}

function NoticeItem({ icon, title, detail }: NoticeItemProps) {
  return (
    <View accessible style={styles.item}>
      <IconTile icon={icon} />
      <DetailedLabel detail={detail} title={title} />
    </View>
  );
}

/** The supplemental-use notice, shown at first launch and in Settings. */
export function NoticeList() {
  return (
    <>
      <NoticeItem icon="warning-outline" {...NOTICE_TEXT.supplemental} />
      <NoticeItem icon="navigate-outline" {...NOTICE_TEXT.gps} />
      <NoticeItem icon="phone-landscape-outline" {...NOTICE_TEXT.attitude} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: GAPS.md },
});
