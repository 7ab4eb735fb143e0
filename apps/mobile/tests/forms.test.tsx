import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, View } from "react-native";
import { openApp, press, settle } from "./support/app";

test("the dropdown opens from our own trigger, searches and picks", async () => {
  // The dropdown waits to learn where it is.
  View.prototype.measureInWindow.mockImplementation((report) => report(16, 200, 170, 48));
  await openApp("/wish/new");
  await press("Currency: EUR");
  fireEvent.changeText(screen.getByLabelText("Search: Currency"), "swiss");
  await press(/^CHF/);
  expect(screen.getByLabelText("Currency: CHF")).toBeVisible();
  expect(screen.queryByLabelText("Search: Currency")).toBeNull();
});

test("a form asks before its typing is left behind", async () => {
  await openApp("/feedback");
  fireEvent.changeText(screen.getByLabelText("Your idea or problem"), "More brands");
  await press("Back");
  await press("Discard");
  expect(screen).toHavePathname("/");
});

if (Platform.OS === "android") {
  async function pressSystemBack() {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await settle();
  }

  test("the system's back button asks too, and then closes the question alone", async () => {
    await openApp("/feedback");
    fireEvent.changeText(screen.getByLabelText("Your idea or problem"), "More brands");
    await pressSystemBack();
    expect(screen.getByText("Discard your changes?")).toBeVisible();
    await pressSystemBack();
    expect(screen.queryByText("Discard your changes?")).toBeNull();
    expect(screen.getByDisplayValue("More brands")).toBeVisible();
  });
}
