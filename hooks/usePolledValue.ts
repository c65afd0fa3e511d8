import { useEffect, useState } from "react";
import { shallow } from "zustand/vanilla/shallow";

const POLL_INTERVAL_MS = 1000;

/**
 * Calls `readValue` once a second while `isVisible`, and renders when its result differs shallowly.
 * `readValue` must be memoized: a new function is called at once and restarts the interval.
 */
export function usePolledValue<Value>(readValue: () => Value, isVisible: boolean): Value {
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    function refreshValue() {
      const nextValue = readValue();
      setValue((previousValue) => (shallow(previousValue, nextValue) ? previousValue : nextValue));
    }
    refreshValue();
    const intervalId = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue, isVisible]);

  return value;
}
