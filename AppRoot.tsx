import { ExpoRoot } from "expo-router";
import type { PropsWithChildren } from "react";
import { AppProviders } from "@/components/shell/AppProviders";
import type { AppServices } from "@/types/services";

const routeContext = require.context("./app");

/** An entry point may add `children`, which render inside the providers. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
