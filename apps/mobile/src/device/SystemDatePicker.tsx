import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { localDay } from "@studshelf/core";
import { palette } from "@studshelf/design";
import { parseISO } from "date-fns/parseISO";
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/Button";
import type { DatePickerProps } from "./services";

/** Opens once. The library's component would undo the user's choice whenever the form renders. */
function AndroidDialog({ day, onDone }: DatePickerProps): null {
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseISO(day),
      onValueChange: (_, picked) => finish(localDay(picked)),
      onDismiss: () => finish(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [day]);
  return null;
}

function IosCalendar({ label, day, onDone }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(day));
  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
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

export const SystemDatePicker: ComponentType<DatePickerProps> =
  Platform.OS === "android" ? AndroidDialog : IosCalendar;
