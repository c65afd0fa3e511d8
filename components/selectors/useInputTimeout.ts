import { createContext, useEffect, useEffectEvent, useState } from "react";

const INPUT_TIMEOUT_MS = 10_000;

/** Restarts the input timeout of the enclosing selector. */
export const ReportInputContext = createContext<() => void>(() => undefined);

/** Calls `onTimeout` after 10 s without a call of the returned function, while `isEnabled`. */
export function useInputTimeout(isEnabled: boolean, onTimeout: () => void): () => void {
  const [inputCount, setInputCount] = useState(0);
  const handleTimeout = useEffectEvent(onTimeout);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new inputCount restarts the timeout.
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timeoutId = setTimeout(() => handleTimeout(), INPUT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, inputCount]);

  return () => setInputCount((count) => count + 1);
}
