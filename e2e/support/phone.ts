import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";
import { layoutFaults } from "./layout-faults";

type Name = string | RegExp;

/** One device, driven as a user would. Its locators see only the screen or sheet in front. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly appUrl: string,
  ) {}

  role(role: Parameters<Page["getByRole"]>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.role("button", name);
  }

  field(name: Name) {
    return this.role("textbox", name);
  }

  text(text: Name) {
    const inFront = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(inFront);
  }

  /** The row whose text begins with a set's name. */
  row(name: string) {
    return this.button(new RegExp(`^${name}`));
  }

  /** The tile that shows a figure, such as "Pieces". */
  figure(label: string) {
    return this.role("group", new RegExp(`^${label}:`));
  }

  async open(path = "/") {
    await this.page.goto(this.appUrl + path);
  }

  async tap(...names: Name[]) {
    for (const name of names) await this.button(name).click();
  }

  async tab(name: string) {
    await this.role("tab", name).click();
  }

  async choose(name: string) {
    await this.role("radio", name).click();
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async pick(label: string, option: string) {
    await this.tap(new RegExp(`^${label}\\b`));
    await this.fill({ [`Search: ${label}`]: option });
    await this.role("dialog")
      .getByRole("button", { name: new RegExp(`^${option}`) })
      .first()
      .click();
  }

  async pickDay(label: string, day: string) {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.locator("input[type=date]").fill(day);
    await this.tap("Done");
  }

  async upload(button: Name, name: string, content: string | Buffer) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    const mimeType = { png: "image/png", jpg: "image/jpeg" }[name.slice(-3)] ?? "text/plain";
    await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** Taps a button that opens the share sheet, and returns what it shared. */
  async share(button: Name) {
    const download = this.page.waitForEvent("download");
    await this.tap(button);
    return Buffer.concat(await (await (await download).createReadStream()).toArray());
  }

  async sees(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async shows(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.figure(label).getByText(value, { exact: true })).toBeVisible();
    }
  }

  async seesPhotoOf(name: string) {
    await expect(this.role("img", `Photo of ${name}`).last()).not.toHaveJSProperty(
      "naturalWidth",
      0,
    );
  }

  /** The sets' names from top to bottom. A recycling list has them in another order in the page. */
  rowsInOrder() {
    return this.button(/^(?!Offline).* · /).evaluateAll((rows) =>
      rows
        .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.querySelector("[dir=auto]").parentElement.textContent),
    );
  }

  async hasSentEverything() {
    await expect(this.role("tablist")).toBeVisible();
    await expect(this.button(/waiting$/)).toHaveCount(0);
  }

  async lookUp(brand: string, number: string) {
    await this.choose("Number");
    await this.pick("Brand", brand);
    await this.fill({ "Set number": number });
    await this.tap("Look up");
  }

  async enterByHand(brand: string, values: Record<string, string>) {
    await this.tap("Enter by hand");
    await this.pick("Brand", brand);
    await this.fill(values);
  }

  async afterReply(url: RegExp, action: () => Promise<unknown>) {
    await Promise.all([this.page.waitForResponse(url), action()]);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.fill({ "E-mail": email, Password: password });
    await this.afterSync(() => this.tap("Sign in"));
  }

  /** Does something that starts a full sync, and waits until the lists have been pulled. */
  async afterSync(action: () => Promise<unknown>) {
    await this.afterReply(/\/badges$/, action);
  }

  /** Leaves the app and comes back, which syncs. */
  async returnToApp() {
    await this.afterSync(() =>
      this.page.evaluate('document.dispatchEvent(new Event("visibilitychange"))'),
    );
  }

  async toggleConnection() {
    await this.page.keyboard.press("Alt+KeyO");
  }

  /** A browser has no font scale, so this makes every text style a third larger. */
  async enlargeText() {
    await this.page.evaluate(() => {
      for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
        for (const property of ["font-size", "line-height"]) {
          const size = rule.style?.getPropertyValue(property);
          if (size?.endsWith("px")) rule.style.setProperty(property, `calc(${size} * 4 / 3)`);
        }
      }
    });
  }

  /** Checks the screen in front, and leaves a picture of it in the test's folder. */
  async inspect(name: string) {
    await this.passesAxe();
    await this.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    expect.soft(await this.page.evaluate(layoutFaults), name).toEqual([]);
  }

  async passesAxe() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    expect
      .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
      .toEqual([]);
  }
}
