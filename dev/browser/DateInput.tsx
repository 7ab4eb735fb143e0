import { corner, gap, palette, textStyles } from "@studshelf/design";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import type { DatePickerProps } from "@/device/services";

export function DateInput({ label, day, onDone }: DatePickerProps): ReactElement {
  const [typed, setTyped] = useState(day);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        style={style}
      />
      <Button label="Done" onPress={() => onDone(typed || undefined)} />
    </>
  );
}

const style = {
  colorScheme: "dark",
  background: palette.card,
  color: palette.text,
  border: `1px solid ${palette.accent}`,
  borderRadius: corner.small,
  padding: gap.md,
  font: `16px ${textStyles.body.fontFamily}`,
};
