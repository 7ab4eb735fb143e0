import { readFile } from "node:fs/promises";
import { addSampleAccounts } from "../dev/samples/accounts";
import { addSampleCatalog, daysFromNow } from "../dev/samples/catalog";
import { TEST_LOGINS, TEST_PASSWORD } from "../dev/samples/logins";
import { REBRICKABLE_LOGIN } from "../dev/stand-ins/rebrickable";
import { addSets, addWishes } from "../dev/testing/entries";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";

const LONG_NAME =
  "The Extraordinarily Large Ocean-Going Research Vessel with Helicopter and Submarine";
const HOME_MADE_SHEET = new URL("../dev/samples/home-made.csv", import.meta.url);
const TABS = ["Collection", "Backlog", "Wishlist", "Stats", "Community"];

async function visit(phone: Phone, name: string, ...taps: (string | RegExp)[]) {
  await phone.tap(...taps);
  await phone.inspect(name);
}

async function walkTabs(phone: Phone, state: string) {
  for (const tab of TABS) {
    await phone.tab(tab);
    await phone.inspect(`${tab.toLowerCase()}-${state}`);
  }
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test.describe(`every screen at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, permissions: ["camera"], reducedMotion: "reduce" });
    test.slow();
    test.beforeAll(async ({ world }) => {
      await addSampleCatalog(world.backend);
      await addSampleAccounts(world.backend.parts);
    });
    const login = (who: keyof typeof TEST_LOGINS) => ({
      ...TEST_LOGINS[who],
      password: TEST_PASSWORD,
    });

    test("signed out", async ({ newPhone }) => {
      const phone = await newPhone();
      await visit(phone, "sign-in", "Sign in");
      await visit(phone, "reset", "Forgot password?");
      await visit(phone, "sign-up", "Back", "Create an account");
      await visit(phone, "code-request", "Back", "Sign in with a code");
      await phone.fill({ "E-mail": `${viewport.width}@example.com` });
      await visit(phone, "code", "Send code");
      await phone.open("/no/such/page");
      await phone.sees("That link leads nowhere");
      await phone.inspect("not-found");
    });

    test("empty, then offline", async ({ phone }) => {
      await walkTabs(phone, "empty");
      await visit(phone, "submissions-empty", "My submissions");
      await visit(phone, "alerts-empty", "Back", "Alerts");
      await phone.toggleConnection();
      await visit(phone, "community-offline", "Back");
      await visit(phone, "sync-offline", "Offline");
      await visit(phone, "profile-offline", "Back", "Profile");
      await phone.tap("Back");
      await phone.tab("Collection");
      await phone.tap("Add");
      for (const mode of ["Search", "Number", "Identify"]) {
        await phone.choose(mode);
        await phone.sees("You're offline");
        await phone.inspect(`${mode.toLowerCase()}-offline`);
      }
    });

    test("loading, then failed", async ({ newPhone, user }) => {
      const phone = await newPhone();
      let fail = () => {};
      const failing = new Promise<void>((resolve) => {
        fail = resolve;
      });
      await phone.page.route(/owned-sets|community\/|catalog\//, (route) =>
        failing.then(() => route.abort()),
      );
      await phone.fill({ "E-mail": user.email, Password: user.password });
      await phone.tap("Sign in");
      await expect(phone.role("progressbar", "Loading")).toBeVisible();
      await phone.inspect("collection-loading");
      fail();
      await phone.sees("Not synced yet");
      await walkTabs(phone, "failed");
      await phone.page.unrouteAll();
      await phone.tap("Try again");
      await expect(phone.figure("Collectors")).toBeVisible();
    });

    test("a lived-in collection", async ({ newPhone }) => {
      const phone = await newPhone(login("collector"));
      await walkTabs(phone, "full");
      await phone.tab("Backlog");
      await visit(phone, "backlog-picked", "Spin");
      await phone.tab("Stats");
      await visit(phone, "stats-months", "Month before");
      await phone.button(/^First Set/).scrollIntoViewIfNeeded();
      await phone.inspect("stats-badges");
      await visit(phone, "alerts", /^Alerts/);
      await visit(phone, "wish", /^Sample Clock Tower/);
      await phone.tap("Back", "Back");
      await phone.tab("Collection");
      await visit(phone, "brand-filter", /^Brand:/);
      await visit(phone, "selecting", "Close", "Select", "Select all");
      await visit(phone, "set", "Done", /^Castle Armory/);
      await visit(phone, "set-form", "Edit");
      await phone.tap(/^More details/);
      await visit(phone, "set-form-more", /^Built on:/);
      await visit(phone, "set-delete", "Delete");
    });

    test("adding a set, and the account", async ({ newPhone }) => {
      const phone = await newPhone(login("collector"));
      await visit(phone, "add", "Add set");
      await phone.fill({ "Search the catalog": "castle" });
      await expect(phone.row("Himeji Castle").first()).toBeVisible();
      await phone.inspect("search");
      await phone.row("Himeji Castle").first().click();
      await phone.inspect("new-set");
      await phone.tap("Back");
      await phone.choose("Identify");
      await expect(phone.button("Take photo")).toBeEnabled();
      await phone.inspect("identify");
      await phone.choose("Number");
      await visit(phone, "number", "Look up");
      await visit(phone, "brand-picker", /^Brand:/);
      await phone.tap(/^CaDA/);
      await phone.fill({ "Set number": "61042" });
      await visit(phone, "missed", "Look up");
      await visit(phone, "submit", "Submit to catalog");
      await visit(phone, "profile", "Back", "Back", "Back", "Profile");
      for (const row of ["Sync", "Import", "Export", "Send feedback", "Delete account"]) {
        await visit(phone, row.toLowerCase().replace(" ", "-"), row);
        await phone.tap("Back");
      }
    });

    test("importing", async ({ phone }) => {
      const { apiKey, userToken } = REBRICKABLE_LOGIN;
      await visit(phone, "rebrickable", "Import", "From Rebrickable");
      await phone.choose("User token");
      await phone.fill({ "API key": apiKey, "User token": userToken });
      await phone.tap("Find my lists");
      await phone.sees("Your lists");
      await phone.inspect("rebrickable-lists");
      await phone.tap("Back", "Back");
      await phone.upload("Choose a file", "home-made.csv", await readFile(HOME_MADE_SHEET));
      await phone.sees("Columns");
      await phone.inspect("import-columns");
      await phone.tap("Preview");
      await phone.choose("4 March 2025");
      await phone.inspect("import-preview");
      await phone.tap("Import 4 rows");
      await phone.sees("4 added, 0 skipped");
      await phone.inspect("import-result");
    });

    test("a failed read offers a retry, and keeps the queue", async ({ phone }) => {
      await phone.toggleConnection();
      await phone.tap("Add");
      await phone.enterByHand("COBI", { "Set number": "1" });
      await phone.tap("Save");
      await expect(phone.row("Set 1")).toBeVisible();
      await phone.page.addInitScript(
        "window.read = IDBObjectStore.prototype.get; IDBObjectStore.prototype.get = null",
      );
      await phone.open();
      await phone.sees("Something came loose");
      await phone.inspect("crash");
      await phone.page.evaluate("void (IDBObjectStore.prototype.get = read)");
      await phone.tap("Try again");
      await expect(phone.button("Offline · 1 edit waiting")).toBeVisible();
    });

    test("community and curation", async ({ newPhone }) => {
      const phone = await newPhone(login("curator"));
      await phone.tab("Community");
      await visit(phone, "curator-queue", /^Curator queue/);
      await phone.button("Mend").first().click();
      await phone.inspect("mend");
      await phone.tap("Back", "Back");
      await phone.fill({ "Find a collector": "castle" });
      await expect(phone.button("Castle Corner")).toBeVisible();
      await phone.inspect("collectors");
      await visit(phone, "public-profile", "Castle Corner");
      await phone.open("/catalog/lego/10305");
      await phone.sees("List price");
      await phone.inspect("catalog-set");
    });

    test("long names, large sums and large text", async ({ newPhone, world }) => {
      const user = await world.signUp({ displayName: "Collector With A Very Long Nam" });
      const brands = (await user.api.brands()).items.slice(0, 60);
      const long = {
        name: LONG_NAME,
        brandId: "revell-brick-system",
        setNumber: "AB-1234567890-XYZ-12",
      };
      await addSets(
        user,
        ...brands.map(({ id }) => ({ brandId: id, price: "600", currency: "DKK" })),
      );
      await addSets(user, {
        ...long,
        pieces: 999_999,
        quantity: 99,
        price: "9999999",
        location: LONG_NAME.slice(3),
        notes: LONG_NAME,
      });
      await addWishes(user, { ...long, targetPrice: "9999999", retireDate: daysFromNow(60) });

      const phone = await newPhone(user);
      await phone.enlargeText();
      await walkTabs(phone, "long");
      await phone.tab("Collection");
      await visit(phone, "set-long", /^The Extraordinarily/);
      await visit(phone, "set-form-long", "Edit");
      await visit(phone, "profile-long", "Back", "Back", "Profile");
    });
  });
}
