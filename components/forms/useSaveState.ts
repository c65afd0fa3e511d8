import { useRef, useState } from "react";

/**
 * Runs one save at a time. `onSave` resolves to false if the write failed. After a successful one,
 * `onSaved` is called and `isSaving` stays true, because the form is closing.
 */
export function useSaveState<Output>(
  onSave: (output: Output) => Promise<boolean>,
  onSaved: () => void
) {
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the state change has rendered.
  const isSavingRef = useRef(false);

  async function saveOutput(output: Output) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    if (await onSave(output)) {
      onSaved();
    } else {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, saveOutput };
}
