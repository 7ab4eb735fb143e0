import { useRef, useState } from "react";
import { messageOf } from "@/format";
import { useToast } from "./toast-context";

/** Runs what a control does, one run at a time, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    const outcome = action?.(...args);
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    await outcome.catch((error) => toast({ text: messageOf(error), failed: true }));
    running.current = false;
    setBusy(false);
  }
  return [run, busy];
}
