import { readdirSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { catalogSet, owned, session, user } from "./support/account";
import { openApp, press } from "./support/app";

const [castle, crane] = owned;

const text = (words) => () => screen.getByText(words);
const label = (words) => () => screen.getByLabelText(words);
const typed = (words) => () => screen.getByDisplayValue(words);

/** For each route file: its address, something that it must show, and a button on the way. */
const GUEST = {
  "sign-in": ["/sign-in", text("Continue with Apple")],
  "sign-up": ["/sign-up", label("Currency: USD")],
  code: [`/code?email=${user.email}`, typed(user.email)],
  reset: ["/reset", label("New password")],
};

const SIGNED_IN = {
  "(tabs)/index": ["/", text("Night Train")],
  "(tabs)/backlog": ["/backlog", label(/^Waiting: 3 sets/)],
  "(tabs)/wishlist": ["/wishlist", text("Desert Rover")],
  "(tabs)/stats": ["/stats", label(/^Spending: .*49[.,]99/)],
  "(tabs)/community": ["/community", text("7 owners")],
  add: ["/add?q=castle", text("Owned ×1")],
  alerts: ["/alerts", text("Expected to retire in 30 days")],
  "catalog/[brand]/[number]": ["/catalog/cobi/T-100", text(catalogSet.theme)],
  "collector/[id]": [`/collector/${user.id}`, label(/^Pieces: 720/)],
  "curate/index": ["/curate", label("Name: from nothing to Hill Fort")],
  "curate/[id]": ["/curate", typed("Hill Fort"), "Mend"],
  "delete-account": ["/delete-account", text("Export first")],
  export: ["/export", label(/^Wishlist: 2 wishes/)],
  feedback: ["/feedback", label("Your idea or problem")],
  import: ["/import", label("API key"), "From Rebrickable"],
  profile: ["/profile", text(user.email)],
  "set/[id]/index": [`/set/${crane.id}`, text(crane.notes)],
  "set/[id]/edit": [`/set/${castle.id}`, typed("49.99"), "Edit"],
  "set/new": ["/wishlist", typed("Clock Tower"), "Got it: Clock Tower"],
  submissions: ["/submissions", text("Hill Fort")],
  submit: ["/submit?brandId=cobi&setNumber=ZZ999", typed("ZZ999")],
  sync: ["/sync", text("All edits sent")],
  "wish/[id]": ["/wishlist", typed("T-500"), /^Desert Rover/],
  "wish/new": ["/wish/new?brandId=cobi", label("Brand: COBI")],
};

describe.each([
  ["(guest)", GUEST],
  ["(signed-in)", SIGNED_IN],
])("%s", (group, screens) => {
  test.each(Object.entries(screens))("%s renders", async (_, [address, find, button]) => {
    await openApp(address, { signedIn: screens === SIGNED_IN });
    if (button) await press(button);
    expect(find()).toBeVisible();
  });

  test("no screen is left out", () => {
    const routes = readdirSync(`app/${group}`, { recursive: true })
      .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
      .map((file) => file.replace(".tsx", ""));
    expect(Object.keys(screens).sort()).toEqual(routes.sort());
  });
});

test("a link that leads nowhere says so", async () => {
  await openApp("/no/such/page");
  expect(screen.getByText("That link leads nowhere")).toBeVisible();
});

test("a photo is fetched with the bearer header, and cached on disk", async () => {
  const { services } = await openApp(`/set/${castle.id}`);
  expect(screen.getByLabelText("Photo of Castle Gate").props).toMatchObject({
    cachePolicy: "memory-disk",
    source: [
      {
        uri: services.apiUrl + catalogSet.imagePath,
        headers: { Authorization: `Bearer ${session.token}` },
      },
    ],
  });
});
