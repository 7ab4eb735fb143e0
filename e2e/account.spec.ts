import { drawCastle } from "../dev/samples/castle-picture";
import { expect, test } from "./support/test";

test("a wrong password is refused, and can be reset by code", async ({ newPhone, user, world }) => {
  const phone = await newPhone();
  await phone.fill({ "E-mail": user.email, Password: "forgotten" });
  await phone.tap("Sign in");
  await phone.sees("Wrong e-mail address or password.");
  await phone.tap("Forgot password?");
  await phone.fill({ "New password": "a new password" });
  await phone.afterReply(/auth\/code/, () => phone.tap("Send code"));
  await phone.fill({ Code: world.mail.codeFor(user.email) });
  await phone.tap("Reset password");
  await phone.sees("No sets yet");
});

test("a code signs in without a password", async ({ newPhone, user, world }) => {
  const phone = await newPhone();
  await phone.tap("Sign in with a code");
  await phone.fill({ "E-mail": user.email });
  await phone.afterReply(/auth\/code/, () => phone.tap("Send code"));
  await phone.fill({ Code: world.mail.codeFor(user.email) });
  await phone.tap("Sign in");
  await phone.sees("No sets yet");
});

for (const provider of ["Apple", "Google"]) {
  test(`${provider} signs in through the browser`, async ({ newPhone }) => {
    const phone = await newPhone();
    const [popup] = await Promise.all([
      phone.page.waitForEvent("popup"),
      phone.tap(`Continue with ${provider}`),
    ]);
    await popup.getByLabel("E-mail").fill(`${provider}@example.com`);
    await popup.getByLabel("Name").fill(`${provider} Person`);
    await popup.getByRole("button").click();
    await phone.tap("Profile");
    await phone.sees(`${provider} Person`);
  });
}

test("the name, currency and avatar are changed, and feedback is sent", async ({
  phone,
  user,
  world,
}) => {
  await phone.tap("Profile", /^Display name/);
  await phone.fill({ "Display name": "New Name" });
  await phone.tap("Save");
  await phone.pick("Default currency", "DKK");
  await phone.tap("Profile photo");
  await phone.upload("Choose from library", "me.png", await drawCastle(2));
  await expect
    .poll(() => user.api.account())
    .toMatchObject({ displayName: "New Name", currency: "DKK", avatarPath: expect.any(String) });

  await phone.tap("Send feedback");
  await phone.fill({ "Your idea or problem": "More castles, please" });
  await phone.tap("Send");
  await phone.sees("Sent. Thank you!");
  expect(await world.sql("select text from feedback")).toEqual([{ text: "More castles, please" }]);
});

test("deleting the account offers an export first", async ({ phone, user, world }) => {
  await phone.tap("Profile", "Delete account", "Export first");
  await expect(phone.role("heading", "Export")).toBeVisible();
  await phone.tap("Back", "Delete my account", "Delete for good");
  await phone.sees("Your account has been deleted", "Create an account");
  await expect.poll(() => world.sql("select from users where id = $1", [user.user.id])).toEqual([]);
});
