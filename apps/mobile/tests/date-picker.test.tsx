import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { owned } from "./support/account";
import { openApp, press } from "./support/app";

const LATE_IN_THE_DAY = new Date(2025, 2, 14, 23, 30);

/** Opens a set's date picker. What it returns saves the form, and gives the fields that were sent. */
async function openPicker() {
  const { server } = await openApp(`/set/${owned[0].id}`);
  await press("Edit");
  await press("Purchase date: Not set");
  return async () => {
    await press("Save");
    return server.received("pushOwned")[0].body.changes[0].fields;
  };
}

if (Platform.OS === "ios") {
  test("the calendar's day is taken with Done", async () => {
    const save = await openPicker();
    fireEvent(screen.getByLabelText("Purchase date"), "valueChange", {}, LATE_IN_THE_DAY);
    expect(screen.getByLabelText("Purchase date: Not set")).toBeVisible();
    await press("Done");
    expect(await save()).toEqual({ purchaseDate: "2025-03-14" });
  });
} else {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("the dialog opens once, though the form renders again, and its day is taken", async () => {
    const save = await openPicker();
    await press("One more");
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    await act(async () => dialog().onValueChange({}, LATE_IN_THE_DAY));
    expect(await save()).toEqual({ purchaseDate: "2025-03-14", quantity: 2 });
  });

  test("a cancelled dialog changes nothing, and opens again", async () => {
    await openPicker();
    await act(async () => dialog().onDismiss());
    await press("Purchase date: Not set");
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
}
