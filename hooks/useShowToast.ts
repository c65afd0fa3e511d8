import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { ShowToast } from "@/types/toast";

export function useShowToast(): ShowToast {
  return useStore(useAppContext().stores.toast, (state) => state.showToast);
}
