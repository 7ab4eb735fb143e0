import { createContext, useContext } from "react";

export interface Toast {
  text: string;
  failed?: boolean;
  undo?(): Promise<unknown>;
}

/** With nothing, it clears the toast. */
type ShowToast = (toast: Toast | undefined) => void;

export const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
