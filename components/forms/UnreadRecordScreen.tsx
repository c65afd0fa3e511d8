import { useRouter } from "expo-router";
import { useEffect } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { RetryReadButton } from "@/components/ui/RetryReadButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAircraft } from "@/hooks/useAircraft";
import { STORAGE_TEXT } from "@/i18n/storageText";

interface UnreadRecordScreenProps {
  title: string;
  recordName: "limits" | "tanks";
}

/** Replaces an editor until its record has been read, because a blank form would overwrite it. */
export function UnreadRecordScreen({ title, recordName }: UnreadRecordScreenProps) {
  const router = useRouter();
  const retryReads = useAircraft((state) => state.retryReads);

  useEffect(() => {
    retryReads();
  }, [retryReads]);

  return (
    <>
      <ScreenHeader onBack={() => router.dismissTo("/")} title={title} />
      <EmptyState {...STORAGE_TEXT.unread[recordName]} icon="alert-circle-outline" isCaution>
        <RetryReadButton variant="primary" />
      </EmptyState>
    </>
  );
}
