import { type ReactElement, useState } from "react";
import type { z } from "zod";
import { Button } from "./Button";
import { TextField } from "./fields/TextField";

export interface TextQuestion<Value> {
  label: string;
  action: string;
  schema: z.ZodType<Value, string>;
  initial?: string;
  hint?: string;
  suggestions?: readonly string[];
}

export function TextPrompt<Value>({
  action,
  schema,
  initial = "",
  onDone,
  ...field
}: TextQuestion<Value> & { onDone(value: Value): void }): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  function submit(): void {
    const checked = schema.safeParse(text);
    if (checked.success) onDone(checked.data);
    else setError(checked.error.issues[0]?.message);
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
