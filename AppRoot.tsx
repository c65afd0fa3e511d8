import { ExpoRoot } from "expo-router";
import { AppProviders } from "@/components/shell/AppProviders";
import type { AppServices } from "@/types/services";

const routeContext = require.context("./app");

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
