import { createToastHook } from "@gluestack-ui/toast";
import { type PropsWithChildren, useEffect } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useFlightLayout } from "@/components/flight/useFlightLayout";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH, PAGE_DOTS_HEIGHT } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppContext";
import { COMMON_TEXT } from "@/i18n/commonText";
import type { ToastMessage } from "@/types/toast";

const TOAST_DURATION_MS = 6000;

/** gluestack requires two animation wrappers; this one shows the toast without motion. */
function StaticWrapper({ children }: PropsWithChildren) {
  return children;
}

const useGluestackToast = createToastHook(StaticWrapper, StaticWrapper);

function ToastContent({ message, onDismiss }: { message: ToastMessage; onDismiss: () => void }) {
  const { kind, text, action } = message;
  const { toastArea, scale } = useFlightLayout();
  const isError = kind === "error";
  return (
    <Panel
      border={isError ? "warningText" : "accent"}
      fill="raisedPanel"
      role="alert"
      style={[
        styles.toast,
        { width: toastArea.width * scale, minHeight: toastArea.height * scale },
      ]}
    >
      <AppIcon
        color={isError ? "warningText" : "accent"}
        name={isError ? "alert-circle" : "information-circle"}
      />
      <AppText style={styles.text} variant="caption">
        {text}
      </AppText>
      {action ? (
        <ActionButton
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
          variant="primary"
        />
      ) : (
        <AppPressable
          aria-label={COMMON_TEXT.dismissMessage}
          onPress={onDismiss}
          role="button"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Panel>
  );
}

/** Shows the toast store's message above the page dots, clear of tapes, alerts and selectors. */
export function ToastHost() {
  const { message, dismissToast } = useStore(useAppContext().stores.toast);
  const { show, close } = useGluestackToast();

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const toastId = show({
      placement: Keyboard.isVisible() ? "top" : "bottom",
      duration: null,
      render: () => <ToastContent message={message} onDismiss={dismissToast} />,
    });
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      close(toastId);
    };
  }, [message, dismissToast, show, close]);

  return null;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.sm,
    marginTop: GAPS.sm,
    marginBottom: PAGE_DOTS_HEIGHT,
    paddingLeft: GAPS.md,
    borderRadius: CORNER_RADII.control,
  },
  text: { flex: 1, paddingVertical: GAPS.xs, paddingRight: GAPS.md },
  action: { alignSelf: "stretch", minWidth: 88, margin: -OUTLINE_WIDTH },
});
