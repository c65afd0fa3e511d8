import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";

async function startPreview() {
  const canvasKitAsset = Asset.fromModule(require("canvaskit-wasm/bin/full/canvaskit.wasm"));
  await LoadSkiaWeb({ locateFile: () => canvasKitAsset.uri });
  // Skia binds to CanvasKit when it is first evaluated, so the app is required only now.
  const { PreviewRoot }: typeof import("@/dev/PreviewRoot") = require("@/dev/PreviewRoot");
  registerRootComponent(PreviewRoot);
}

startPreview();
