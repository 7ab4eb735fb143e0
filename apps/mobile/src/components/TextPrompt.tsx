import { type ReactElement, useState } from "react";
import type { z } from "zod";
import { messageOf } from "@/format";
import { Button } from "./Button";
import { TextField } from "./fields/TextField";

export interface TextQuestion<Value> {
  label: string;
  action: string;
  schema: z.ZodType<Value, string>;
  initial?: string;
  hint?: string;
  suggestions?: readonly string[];
  /** The sheet stays open, with its text, until this has succeeded. */
  commit?(value: Value): Promise<void>;
}

export function TextPrompt<Value>({
  action,
  schema,
  initial = "",
  commit,
  onDone,
  ...field
}: TextQuestion<Value> & { onDone(value: Value): void }): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  async function submit(): Promise<void> {
    const checked = schema.safeParse(text);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    try {
      await commit?.(checked.data);
      onDone(checked.data);
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <>
      <TextField
        {...field}
        autoFocus
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={submit}
      />
      <Button look="main" label={action} onPress={submit} />
    </>
  );
}
