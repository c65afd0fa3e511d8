import { Text } from "react-native";
import { AppRoot } from "@/AppRoot";
import { createPreviewServices } from "@/dev/createPreviewServices";
import { EmptyCanvas } from "@/dev/EmptyCanvas";
import { SCENARIOS } from "@/dev/scenarios/allScenarios";

const query = new URLSearchParams(window.location.search);
const scenarioName = query.get("scenario");
const scenario = scenarioName === null ? {} : SCENARIOS[scenarioName];
const theme = query.get("theme") === "day" ? "day" : "dark";
const services = scenario && createPreviewServices(scenario, theme);

export function PreviewRoot() {
  if (scenarioName === "empty-canvas") {
    return <EmptyCanvas />;
  }
  if (services === undefined) {
    return (
      <Text>{`scenario must be one of ${Object.keys(SCENARIOS).join(", ")}; received ${scenarioName}`}</Text>
    );
  }
  return <AppRoot services={services} />;
}
