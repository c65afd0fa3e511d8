import { usePreventRemove, useRouter } from "expo-router";
import { useState } from "react";

/** Intercepts every way back, the system's included, while the editor has unsaved changes. */
export function useEditorExit(hasUnsavedChanges: boolean) {
  const router = useRouter();
  const [exitState, setExitState] = useState<"editing" | "confirming" | "closed">("editing");
  const disablePrevention = usePreventRemove(hasUnsavedChanges && exitState !== "closed", () =>
    setExitState("confirming")
  );

  function requestClose() {
    router.dismissTo("/");
  }

  function forceClose() {
    setExitState("closed");
    disablePrevention();
    requestClose();
  }

  return {
    isConfirming: exitState === "confirming",
    requestClose,
    forceClose,
    cancelClose: () => setExitState("editing"),
  };
}
