import { createApiClient } from "@studshelf/mobile/api/client";
import { decodeJwt } from "jose";
import { expect, test } from "vitest";
import { providerLogin } from "../../../../dev/testing/provider-login";
import { describeContract, failsWith, request } from "../support";

describeContract("Accounts", (world) => {
  const signIn = (body) => world.guest.signIn({ body });
  async function codeFor(email) {
    await world.guest.requestCode({ body: { email } });
    return world.mail.codeFor(email);
  }

  test("an account exists only once its code is entered, and starts private", async () => {
    const login = { email: "new@example.com", password: "long enough" };
    const code = await codeFor(login.email);
    await failsWith(signIn(login), "wrong_login");
    await failsWith(signIn({ email: login.email, code }), "wrong_code");
    const { user } = await world.guest.signUp({
      body: { ...login, code, displayName: " Newcomer " },
    });
    expect(user).toMatchObject({
      displayName: "Newcomer",
      currency: "USD",
      isPublic: false,
      showCollection: false,
      isCurator: false,
    });
    expect((await signIn({ ...login, email: " NEW@Example.com " })).user).toEqual(user);
  });

  test("a code works once, even for two at the same moment", async () => {
    const { email } = await world.signUp();
    const code = await codeFor(email);
    const outcomes = await Promise.allSettled([signIn({ email, code }), signIn({ email, code })]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("a code dies after five wrong tries", async () => {
    const { email } = await world.signUp();
    const code = await codeFor(email);
    for (let tries = 0; tries < 5; tries++)
      await failsWith(
        signIn({ email, code: code === "000000" ? "000001" : "000000" }),
        "wrong_code",
      );
    await failsWith(signIn({ email, code }), "wrong_code");
  });

  test("no reply tells whether an address has an account", async () => {
    const repliesFor = async (email) => {
      const replies = [];
      for (const path of ["code", "signin", "signup", "reset"]) {
        const body = {
          email,
          password: "wrong password",
          displayName: "Somebody",
          ...(path !== "signin" && { code: "000000" }),
        };
        const reply = await request(world, "post", `/auth/${path}`, { body });
        replies.push([reply.status, await reply.text()]);
      }
      return replies;
    };
    expect(await repliesFor((await world.signUp()).email)).toEqual(
      await repliesFor("nobody@example.com"),
    );
  });

  test("a reset ends the other sessions, and signing out ends this one", async () => {
    const { email, password, api } = await world.signUp();
    const { token } = await world.guest.resetPassword({
      body: { email, code: await codeFor(email), password: "a new password" },
    });
    await failsWith(api.account(), "signed_out");
    await failsWith(signIn({ email, password }), "wrong_login");
    const fresh = createApiClient({ baseUrl: world.url, token });
    await fresh.signOut();
    await failsWith(fresh.account(), "signed_out");
    expect((await signIn({ email, password: "a new password" })).user.email).toBe(email);
  });

  test("guessing passwords is stopped, and a code still lets the owner in", async () => {
    const { email, password } = await world.signUp();
    for (let tries = 0; tries < 10; tries++)
      await failsWith(signIn({ email, password: "guess" }), "wrong_login");
    await expect(signIn({ email, password })).rejects.toMatchObject({
      code: "rate_limited",
      retryAfterSeconds: expect.any(Number),
    });
    expect((await signIn({ email, code: await codeFor(email) })).user.email).toBe(email);
  });

  test("an inbox cannot be flooded with codes", async () => {
    for (let sent = 0; sent < 5; sent++) await codeFor("flooded@example.com");
    await failsWith(codeFor("flooded@example.com"), "rate_limited");
  });

  test("the profile can be changed, but not the curator flag", async () => {
    const { api, user } = await world.signUp();
    expect(
      await api.updateAccount({
        body: { currency: "dkk", isCurator: true, email: "x@example.com" },
      }),
    ).toEqual({ ...user, currency: "DKK" });
    expect((await api.updateAccount({ body: {} })).currency).toBe("DKK");
    await failsWith(api.updateAccount({ body: { displayName: " a " } }), "invalid");
    await failsWith(api.sendFeedback({ body: { text: "Too short" } }), "invalid");
    expect(await api.sendFeedback({ body: { text: "More castles, please" } })).toEqual({
      ok: true,
    });
  });

  test("deleting an account ends its sessions, hides it, and frees its address", async () => {
    const [leaver, visitor] = [
      await world.signUp({ displayName: "Leaving Soon" }),
      await world.signUp(),
    ];
    await leaver.api.updateAccount({ body: { isPublic: true } });
    await leaver.api.deleteAccount();
    await failsWith(leaver.api.account(), "signed_out");
    await failsWith(signIn({ email: leaver.email, password: leaver.password }), "wrong_login");
    expect(await visitor.api.searchProfiles({ query: { q: "Leaving" } })).toEqual({ items: [] });
    expect((await world.signUp({ email: leaver.email })).user.id).not.toBe(leaver.user.id);
  });

  test.each(["apple", "google"])(
    "%s signs in once for each token, and only with its secret",
    async (provider) => {
      const person = { email: `${provider}@example.com`, name: "Provided Name" };
      const login = await providerLogin(world.url, provider, person);
      await failsWith(signIn({ ...login, secret: crypto.randomUUID() }), "wrong_login");
      const { user } = await signIn(login);
      expect(user).toMatchObject({
        email: person.email,
        displayName: person.name,
        isPublic: false,
      });
      await failsWith(signIn(login), "wrong_login");
      expect(
        (await signIn(await providerLogin(world.url, provider, { ...person, name: "" }))).user,
      ).toEqual(user);
    },
  );

  test.each(["apple", "google"])(
    "%s joins an account only on an address that it proves",
    async (provider) => {
      const [proven, unproven] = [await world.signUp(), await world.signUp()];
      expect(
        (await signIn(await providerLogin(world.url, provider, { email: proven.email }))).user,
      ).toEqual(proven.user);
      const { user } = await signIn(
        await providerLogin(world.url, provider, { email: unproven.email, hosted: "", name: "" }),
      );
      expect(user).toMatchObject({ email: null, displayName: "Brick collector" });
    },
  );

  test("a token with a wrong issuer, audience, expiry, nonce or signature is refused", async () => {
    const login = await providerLogin(world.url, "google", { email: "checked@gmail.com" });
    const claims = decodeJwt(login.idToken);
    const altered = await Promise.all(
      [{ iss: "elsewhere" }, { aud: "another-app" }, { exp: 1 }, { nonce: "0" }].map((change) =>
        world.identity.sign({ ...claims, ...change }),
      ),
    );
    const forged = login.idToken.replace(/[^.]+$/, altered[0].split(".")[2]);
    for (const idToken of [...altered, forged, "no token"])
      await failsWith(signIn({ ...login, idToken }), "wrong_login");
    expect((await signIn(login)).user.email).toBe("checked@gmail.com");
  });
});
