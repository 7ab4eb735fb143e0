import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Linking } from "react-native";
import { phoneServices } from "@/device/phone";
import { ServicesContext } from "@/device/services";
import { session } from "./account";
import { serve } from "./network";

/** A browser draws text anywhere, but a phone only inside <Text>. */
function strayText(node) {
  if (typeof node === "string") return [node];
  return node?.type === "Text" ? [] : (node?.children ?? []).flatMap(strayText);
}

/** Lets storage, requests and the screen come to rest, on the fake clock. */
export async function settle() {
  for (let turn = 0; turn < 5; turn++) await act(() => jest.advanceTimersByTimeAsync(200));
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
}

function launchBy(address) {
  const link = address.replace(/^\//, "studshelf://");
  jest.requireMock("expo-linking").getLinkingURL = () => link; // iOS
  Linking.getInitialURL.mockResolvedValue(link); // Android
}

/** Starts the app as the phone's entry does. What an earlier start stored is still there. */
export async function openApp(address, { signedIn = true } = {}) {
  const [services, server] = [phoneServices(), serve()];
  if (signedIn) await services.keychain.write(JSON.stringify(session));
  launchBy(address);
  renderRouter("./app", {
    // Without an address of its own, the router asks the system.
    initialUrl: null,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settle();
  return { services, server };
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
