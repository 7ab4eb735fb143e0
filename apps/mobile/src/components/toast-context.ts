import { createContext, useContext } from "react";

export interface Toast {
  text: string;
  failed?: boolean;
  undo?(): Promise<unknown>;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {});

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}
