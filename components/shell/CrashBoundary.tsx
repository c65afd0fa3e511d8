import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { TOUCH_TARGETS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { COMMON_TEXT } from "@/i18n/commonText";

interface CrashMessage {
  title: string;
  detail: string;
}

function CrashScreen({ title, detail, onRetry }: CrashMessage & { onRetry: () => void }) {
  const palette = usePalette();
  return (
    <View style={[styles.screen, { backgroundColor: palette.screen }]}>
      <EmptyState detail={detail} icon="warning-outline" title={title}>
        <ActionButton
          icon="refresh"
          label={COMMON_TEXT.retry}
          onPress={onRetry}
          style={styles.retryButton}
          variant="primary"
        />
      </EmptyState>
    </View>
  );
}

interface CrashBoundaryProps extends CrashMessage {
  onCrash?: () => void;
  children: ReactNode;
}

/** Replaces `children` with the crash screen after a render error; a retry mounts them anew. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    this.props.onCrash?.();
  }

  render() {
    const { title, detail, children } = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <CrashScreen
        detail={detail}
        onRetry={() => this.setState({ hasCrashed: false })}
        title={title}
      />
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  retryButton: { minHeight: TOUCH_TARGETS.inFlight, minWidth: 180 },
});
