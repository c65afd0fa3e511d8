import type { Clock, KeyValueStorage } from "@/types/services";

interface TabSession {
  storage: KeyValueStorage;
  /** Wall-clock time since the first load of the session. */
  getElapsedS: () => number;
}

/**
 * Keeps a scenario's data and its start time in the browser's session storage. Both persist across
 * a reload, and a new tab starts again from `initialEntries`.
 */
export function openTabSession(
  name: string,
  clock: Clock,
  initialEntries: Record<string, string>
): TabSession {
  const getSessionKey = (key: string) => `${name}/${key}`;
  if (sessionStorage.getItem(name) === null) {
    sessionStorage.setItem(name, String(clock.getEpochMs()));
    for (const [key, text] of Object.entries(initialEntries)) {
      sessionStorage.setItem(getSessionKey(key), text);
    }
  }
  const startEpochMs = Number(sessionStorage.getItem(name));
  return {
    storage: {
      getItem: async (key) => sessionStorage.getItem(getSessionKey(key)),
      setItem: async (key, text) => sessionStorage.setItem(getSessionKey(key), text),
      removeItem: async (key) => sessionStorage.removeItem(getSessionKey(key)),
    },
    getElapsedS: () => (clock.getEpochMs() - startEpochMs) / 1000,
  };
}
