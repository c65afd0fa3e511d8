import { type Href, useNavigation, usePreventRemove, useRouter } from "expo-router";
import { useState } from "react";

/** Intercepts every back navigation, the system's included, while the editor has unsaved changes. */
export function useEditorExit(hasUnsavedChanges: boolean, exitHref: Href) {
  const router = useRouter();
  const navigation = useNavigation();
  const [exitState, setExitState] = useState<"editing" | "confirming" | "closed">("editing");
  const disablePrevention = usePreventRemove(hasUnsavedChanges && exitState !== "closed", () =>
    setExitState("confirming")
  );

  function requestClose() {
    // A save can complete after its editor has closed, and must not close a later screen.
    if (navigation.isFocused()) {
      router.dismissTo(exitHref);
    }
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
