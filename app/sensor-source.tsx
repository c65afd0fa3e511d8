import { useRouter } from "expo-router";
import { SensorSourceScreen } from "@/components/settings/SensorSourceScreen";

export default function SensorSourceRoute() {
  const router = useRouter();
  return <SensorSourceScreen onBack={router.back} />;
}
