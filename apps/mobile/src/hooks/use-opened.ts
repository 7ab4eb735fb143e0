import { useEffect, useState } from "react";

/** The result of `open`, once it is there. A failure goes to the error boundary, for a retry. */
export function useOpened<Value>(
  open: () => Promise<Value>,
  close?: (value: Value) => void,
): Value | undefined {
  const [outcome, setOutcome] = useState<{ value?: Value; error?: unknown }>({});
  useEffect(() => {
    const opening = open();
    opening.then(
      (value) => setOutcome({ value }),
      (error) => setOutcome({ error }),
    );
    return () => void opening.then(close, () => {});
  }, [open, close]);
  if ("error" in outcome) throw outcome.error;
  return outcome.value;
}
