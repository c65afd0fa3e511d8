import { useRouter } from "expo-router";
import { useEffect } from "react";
import { FuelEstimateScreen } from "@/components/fuel/FuelEstimateScreen";
import { useEngineTelemetry } from "@/hooks/useEngineTelemetry";
import { useFuel } from "@/hooks/useFuel";

export default function FuelEstimateRoute() {
  const router = useRouter();
  const aircraft = useFuel((state) => state.aircraft);
  const hasTankLevels = useEngineTelemetry((state) => state.hasTankLevels);
  const isAvailable = aircraft !== null && !hasTankLevels;

  useEffect(() => {
    if (!isAvailable) {
      router.dismissTo("/");
    }
  }, [isAvailable, router]);

  return isAvailable ? <FuelEstimateScreen aircraft={aircraft} onBack={router.back} /> : null;
}
