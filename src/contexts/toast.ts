import { createContext, use } from "react";

export type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a brief message. A toast is hidden behind an open sheet. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast was called outside ToastProvider");
  return showToast;
}
