import DateTimePicker from "@react-native-community/datetimepicker";
import { localDay } from "@studshelf/core";
import { palette } from "@studshelf/design";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/Button";
import type { DatePickerProps } from "./services";

/** Android shows a dialog with its own buttons, and iOS a calendar in the form. */
export function SystemDatePicker({ day, onDone }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(day));
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_, picked) => onDone(localDay(picked))}
        onDismiss={() => onDone()}
      />
    );
  }
  return (
    <>
      <DateTimePicker
        value={date}
        display="inline"
        themeVariant="dark"
        accentColor={palette.accent}
        onValueChange={(_, picked) => setDate(picked)}
      />
      <Button label="Done" onPress={() => onDone(localDay(date))} />
    </>
  );
}
