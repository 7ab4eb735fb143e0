import { localDay } from "@studshelf/core";
import { type ReactElement, useState } from "react";
import { useServices } from "@/device/services";
import { formatDay } from "@/format";
import { RoundButton } from "../RoundButton";
import { Field, type FieldProps } from "./Field";
import { Opener } from "./Opener";

interface Props extends FieldProps {
  value: string | null;
  onChange(day: string | null): void;
}

export function DateField({ value, onChange, ...field }: Props): ReactElement {
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <Opener
        {...field}
        text={value ? formatDay(value) : undefined}
        placeholder="Not set"
        icon="calendar-outline"
        after={
          value && (
            <RoundButton
              bare
              label={`Clear ${field.label}`}
              icon="close"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DatePicker
          label={field.label}
          day={value ?? localDay()}
          onDone={(day) => {
            setOpen(false);
            if (day) onChange(day);
          }}
        />
      )}
    </Field>
  );
}
