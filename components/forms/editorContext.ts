import { createContext, use } from "react";
import type { RowRef } from "@/components/forms/useScrollRowIntoView";

interface EditorContextValue {
  isSaving: boolean;
  /** The focused field's path while the height above the keyboard fits one row only; else null. */
  isolatedPath: string | null;
  lastFieldPath: string | undefined;
  onFieldFocus: (path: string, rowRef: RowRef) => void;
  onFieldBlur: () => void;
  onFieldSubmit: () => void;
  onRowLayout: () => void;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const editor = use(EditorContext);
  if (editor === null) {
    throw new Error("useEditorContext requires an EditorScreen ancestor");
  }
  return editor;
}
