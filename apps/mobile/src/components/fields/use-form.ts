import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm as useHookForm,
} from "react-hook-form";
import type { TextInput } from "react-native";
import type { z } from "zod";
import { messageOf } from "@/format";

interface Bound<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

export interface Form<Typed, Checked = unknown> {
  values: Typed;
  isDirty: boolean;
  isSubmitting: boolean;
  changed(name: keyof Typed): boolean;
  /** Why the last submit failed, where no field is to blame. */
  failure: string | undefined;
  /** The props that tie a control to a field. */
  field<Name extends keyof Typed>(name: Name): Bound<Typed[Name]>;
  /** The same for a text field, which also takes the focus when it is wrong. */
  text<Name extends keyof Typed>(
    name: Name,
  ): Bound<Typed[Name]> & { ref(input: TextInput | null): void };
  submit(action: (checked: Checked) => Promise<unknown>): () => Promise<void>;
}

export function useForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
): Form<Typed, Checked> {
  const { watch, setValue, handleSubmit, formState } = useHookForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const { errors, dirtyFields, isDirty, isSubmitted, isSubmitting } = formState;
  const [failure, setFailure] = useState<string>();
  const inputs = useRef(new Map<keyof Typed, TextInput | null>()).current;
  const values = watch();

  const field: Form<Typed>["field"] = (name) => ({
    value: values[name],
    error: errors[name]?.message as string | undefined,
    onChange: (value) =>
      setValue(name as unknown as Path<Typed>, value, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      }),
  });

  return {
    values,
    isDirty,
    isSubmitting,
    changed: (name) => name in dirtyFields,
    failure,
    field,
    text: (name) => ({ ...field(name), ref: (input) => void inputs.set(name, input) }),
    submit: (action) => async () => {
      if (isSubmitting) return;
      setFailure(undefined);
      await handleSubmit(
        (checked) => action(checked).catch((error) => setFailure(messageOf(error))),
        (wrong) => [...inputs].find(([name]) => name in wrong)?.[1]?.focus(),
      )();
    },
  };
}
