import type { ReactElement } from "react";
import { Chip } from "./Chip";
import { type Option, useSheets } from "./use-sheets";

interface Props<Value> {
  label: string;
  /** What choosing nothing is called. */
  any: string;
  /** The name of what is chosen. */
  chosen: string | undefined;
  options(): Option<Value>[];
  onChange(value: Value | undefined): void;
}

/** A filter that opens a sheet of choices. */
export function ChoiceChip<Value>({
  label,
  any,
  chosen,
  options,
  onChange,
}: Props<Value>): ReactElement {
  const { choose } = useSheets();
  async function open(): Promise<void> {
    const choice = await choose<Value | null>(
      label,
      [{ label: any, value: null }, ...options()],
      chosen ?? any,
    );
    if (choice !== undefined) onChange(choice ?? undefined);
  }
  return (
    <Chip
      label={chosen ?? label}
      spoken={`${label}: ${chosen ?? any}`}
      on={Boolean(chosen)}
      icon="chevron-down"
      onPress={open}
    />
  );
}
