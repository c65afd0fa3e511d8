import { useState } from "react";
import { FirstLaunchPage } from "@/components/settings/FirstLaunchPage";
import { MainPager } from "@/components/shell/MainPager";
import { usePreferences } from "@/hooks/usePreferences";

export default function MainRoute() {
  const isNoticeAccepted = usePreferences((state) => state.settings.disclaimerAcceptedAt !== null);
  const [isFirstLaunch] = useState(!isNoticeAccepted);

  if (!isNoticeAccepted) {
    return <FirstLaunchPage />;
  }
  return <MainPager initialPage={isFirstLaunch ? "settings" : "flight"} />;
}
