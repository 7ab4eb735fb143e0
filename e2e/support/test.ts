import { type BrowserContextOptions, test as base, expect } from "@playwright/test";
import type { TestUser } from "../../dev/testing/collector";
import { serveWebApp } from "../../dev/testing/web-app";
import { startWorld, type World } from "../../dev/testing/world";
import { Phone } from "./phone";

interface Fixtures {
  /** A fresh device, on the Sign in screen or signed in as `user`. */
  newPhone(
    user?: { email: string; password: string },
    options?: BrowserContextOptions,
  ): Promise<Phone>;
  /** A new account in EUR, and a phone on which it is signed in. */
  user: TestUser;
  phone: Phone;
}

export { expect };

export const test = base.extend<Fixtures, { appUrl: string; api: "real" | "fake"; world: World }>({
  api: ["real", { scope: "worker", option: true }],

  appUrl: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const app = await serveWebApp();
      await use(app.url);
      await app.close();
    },
    { scope: "worker" },
  ],

  world: [
    async ({ api, appUrl }, use) => {
      const world = await startWorld(api, {
        CORS_ORIGINS: appUrl,
        SIGN_IN_RETURN_URL: `${appUrl}/signed-in.html`,
      });
      await use(world);
      await world.close();
    },
    { scope: "worker" },
  ],

  async newPhone({ browser, world, appUrl }, use) {
    const phones: Phone[] = [];
    const faults: string[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      await context.addInitScript(
        (api) => location.host && sessionStorage.setItem("api", api),
        world.url,
      );
      context.on("weberror", (fault) => faults.push(String(fault.error().stack)));
      context.on("request", (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()))
          faults.push(`Left for ${request.url()}`);
      });
      const phone = new Phone(await context.newPage(), appUrl);
      phones.push(phone);
      await phone.open();
      if (user) await phone.signIn(user);
      return phone;
    });
    for (const { page } of phones) await page.context().close();
    expect(faults).toEqual([]);
  },

  user: async ({ world }, use) => use(await world.signUp()),
  phone: async ({ newPhone, user }, use) => use(await newPhone(user)),
});
