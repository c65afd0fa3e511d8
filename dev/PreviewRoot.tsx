import { Dimensions, Text } from "react-native";
import { AppRoot } from "@/AppRoot";
import { THEME_NAMES } from "@/constants/palettes";
import { createPreviewServices } from "@/dev/createPreviewServices";
import { EmptyCanvas } from "@/dev/EmptyCanvas";
import { SCENARIOS } from "@/dev/scenarios/allScenarios";
import { ThemeShortcut } from "@/dev/ThemeShortcut";

const query = new URLSearchParams(window.location.search);
const scenarioName = query.get("scenario");
const scenario = scenarioName === null ? {} : SCENARIOS[scenarioName];
const theme = THEME_NAMES.find((name) => name === query.get("theme")) ?? "dark";
const services = scenario && createPreviewServices(scenario, theme);

// A browser has no system text size. The large-text screenshots set the value that layouts read.
Dimensions.get("window").fontScale = Number(query.get("fontScale") ?? 1);

// The router drops the query at each navigation, and a reload would then leave the scenario.
window.navigation?.addEventListener("currententrychange", () => {
  if (scenarioName !== null && !new URLSearchParams(location.search).has("scenario")) {
    history.replaceState(history.state, "", `${location.pathname}?${query}`);
  }
});

export function PreviewRoot() {
  if (scenarioName === "empty-canvas") {
    return <EmptyCanvas />;
  }
  if (services === undefined) {
    return (
      <Text>{`scenario must be one of ${Object.keys(SCENARIOS).join(", ")}; received ${scenarioName}`}</Text>
    );
  }
  return (
    <AppRoot services={services}>
      <ThemeShortcut />
    </AppRoot>
  );
}
