import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";
import type { FormField } from "@/domain/aircraft/formFields";

/** Tracks the field that the keyboard edits, and moves the focus through `fields` in order. */
export function useFieldNavigation(fields: readonly FormField[]) {
  const { setFocus } = useFormContext();
  const [lastFocusedPath, setLastFocusedPath] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  // On Android the back button hides the keyboard, and a tap shows it again, with no focus event.
  useEffect(() => {
    const showSubscription = Keyboard.addListener("keyboardDidShow", () => setIsEditing(true));
    const hideSubscription = Keyboard.addListener("keyboardDidHide", () => setIsEditing(false));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);

  const index = fields.findIndex(({ path }) => path === lastFocusedPath);

  function startEditing(path: string) {
    setLastFocusedPath(path);
    setIsEditing(true);
  }

  function stopEditing() {
    setIsEditing(false);
    Keyboard.dismiss();
  }

  function moveFocus(indexStep: -1 | 1) {
    const targetField = fields[index + indexStep];
    if (targetField) {
      setFocus(targetField.path);
    } else {
      stopEditing();
    }
  }

  return {
    activeField: isEditing ? fields[index] : undefined,
    hasPreviousField: index > 0,
    hasNextField: index < fields.length - 1,
    startEditing,
    stopEditing,
    moveFocus,
  };
}

export type FieldNavigation = ReturnType<typeof useFieldNavigation>;
