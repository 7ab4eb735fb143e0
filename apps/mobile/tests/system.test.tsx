import { createHash } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { SIGN_IN_RETURN_LINK } from "@studshelf/core";
import { act, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { AppState } from "react-native";
import { redirectSystemPath } from "../app/+native-intent";
import { owned, session } from "./support/account";
import { openApp, press } from "./support/app";

describe("a provider's return link", () => {
  const url = `${SIGN_IN_RETURN_LINK}?idToken=from-apple`;

  test("signs in, and the session goes to the keychain", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "success", url });
    const { server, services } = await openApp("/", { signedIn: false });
    await press("Continue with Apple");

    const [{ body }] = server.received("signIn");
    const nonce = createHash("sha256").update(body.secret).digest("hex");
    expect(body).toMatchObject({ provider: "apple", idToken: "from-apple" });
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      `${services.apiUrl}/auth/apple/start?nonce=${nonce}`,
      SIGN_IN_RETURN_LINK,
    );
    expect(JSON.parse(await services.keychain.read())).toEqual(session);
    expect(screen.getByText("Night Train")).toBeVisible();
  });

  test("is the only link that the router ignores", () => {
    const path = "studshelf://catalog/cobi/T-100";
    expect(redirectSystemPath({ path: url })).toBeNull();
    expect(redirectSystemPath({ path })).toBe(path);
  });

  test("leads to Sign in if the system has closed the app meanwhile", async () => {
    await openApp(url, { signedIn: false });
    expect(screen.getByText("Continue with Apple")).toBeVisible();
  });
});

test("a failed storage read shows the crash screen, and Try again finds the queue", async () => {
  const before = await openApp(`/set/${owned[0].id}`);
  before.server.isDown = true;
  await press("Built", "radio");
  screen.unmount();

  // React reports the error that the boundary catches.
  const report = jest.spyOn(console, "error").mockImplementation(() => {});
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("The disk is busy"));
  const { server } = await openApp("/");
  report.mockRestore();
  expect(screen.getByText("Something came loose")).toBeVisible();

  await press("Try again");
  expect(screen.getByText("Night Train")).toBeVisible();
  expect(server.received("pushOwned")[0].body.changes).toMatchObject([
    { id: owned[0].id, fields: { status: "built" } },
  ]);
});

test("the connection is the system's word, asked for again on return, with no ping", async () => {
  await openApp("/sync");
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  act(() => {
    for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected: false });
  });
  expect(screen.getByText("You're offline")).toBeVisible();

  const [[, onAppState]] = AppState.addEventListener.mock.calls;
  onAppState("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("a link that starts a signed-out app opens once the user has signed in", async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: "success",
    url: `${SIGN_IN_RETURN_LINK}?idToken=any`,
  });
  await openApp("/catalog/cobi/T-100", { signedIn: false });
  await press("Continue with Apple");
  expect(screen.getByText("Add to wishlist")).toBeVisible();
});
