import { useRouter } from "expo-router";
import { useEffect } from "react";

export default function UnknownRoute() {
  const router = useRouter();
  useEffect(() => router.dismissTo("/"), [router]);
  return null;
}
