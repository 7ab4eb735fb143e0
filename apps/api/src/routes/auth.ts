import { hash } from "@node-rs/argon2";
import { type authContract, DEFAULT_CURRENCY, DONE, Failure, type User } from "@studshelf/core";
import { issueCode, matches, redeemCode } from "../auth/codes";
import { userOfProviderLogin } from "../auth/provider-login";
import { sha256 } from "../auth/secrets";
import { openSession } from "../auth/sessions";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

const CODE_RATES = ["codesPerEmail", "codesPerEmailDaily"] as const;

// The same words for a wrong code and a wrong purpose, so that no reply tells who has an account.
const wrongCode = (advice: string): Failure =>
  new Failure("wrong_code", `That code is wrong or has expired. ${advice}`);

export function authRoutes(parts: Parts): Handlers<typeof authContract> {
  const { throttle, sender } = parts;
  const { accounts, sessions, codes } = parts.stores;

  async function userOfCode(login: { email: string; code: string }): Promise<User> {
    await throttle.spend("codeTriesPerEmail", login.email);
    const account = await accounts.byEmail(login.email);
    const redeemed = await redeemCode(codes, login, Boolean(account));
    if (!account || !redeemed) throw wrongCode("If you are new here, create an account first.");
    return account.user;
  }

  async function userOfPassword(login: { email: string; password: string }): Promise<User> {
    await throttle.spend("passwordsPerEmail", login.email);
    const account = await accounts.byEmail(login.email);
    const isRight = await matches(account?.passwordHash, login.password);
    if (!account || !isRight) throw new Failure("wrong_login", "Wrong e-mail address or password.");
    await throttle.refund("passwordsPerEmail", login.email);
    return account.user;
  }

  return {
    async requestCode({ body: { email }, address }) {
      await throttle.spend("codesPerAddress", address);
      for (const rate of CODE_RATES) await throttle.spend(rate, email);
      const code = await issueCode(codes, email);
      const hasAccount = Boolean(await accounts.byEmail(email));
      try {
        await sender.send({ to: email, code, hasAccount });
      } catch (cause) {
        for (const rate of CODE_RATES) await throttle.refund(rate, email);
        throw new Failure(
          "unavailable",
          "The e-mail could not be sent. Check the address, or try again shortly.",
          { cause },
        );
      }
      return DONE;
    },

    async signUp({ body: { password, code, currency = DEFAULT_CURRENCY, ...profile }, address }) {
      const { email } = profile;
      await throttle.spend("loginsPerAddress", address);
      await throttle.spend("codeTriesPerEmail", email);
      const user =
        (await redeemCode(codes, { email, code }, !(await accounts.byEmail(email)))) &&
        (await accounts.create({ ...profile, currency, passwordHash: await hash(password) }));
      if (!user) throw wrongCode("If you already have an account, sign in instead.");
      return openSession(sessions, user);
    },

    async signIn({ body, address }) {
      await throttle.spend("loginsPerAddress", address);
      if ("provider" in body) return openSession(sessions, await userOfProviderLogin(parts, body));
      return openSession(
        sessions,
        await ("code" in body ? userOfCode(body) : userOfPassword(body)),
      );
    },

    async resetPassword({ body, address }) {
      await throttle.spend("loginsPerAddress", address);
      const user = await userOfCode(body);
      await accounts.setPassword(user.id, await hash(body.password));
      return openSession(sessions, user);
    },

    async signOut({ token }) {
      await sessions.remove(sha256(token));
      return DONE;
    },
  };
}
