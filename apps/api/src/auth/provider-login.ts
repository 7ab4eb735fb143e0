import {
  DEFAULT_CURRENCY,
  displayNameSchema,
  type ProviderLogin,
  providerRefusal,
  type User,
} from "@studshelf/core";
import type { Parts } from "../parts";
import { sha256 } from "./secrets";

const NAMELESS = "Brick collector";

/** The token's nonce is the hash of a secret that only the app holds, and is accepted once. */
export async function userOfProviderLogin(
  { stores: { accounts, providerAttempts }, providers }: Parts,
  { provider, idToken, secret, currency = DEFAULT_CURRENCY }: ProviderLogin,
): Promise<User> {
  const refusal = providerRefusal(provider);
  const person = await providers[provider]?.verify(idToken);
  const extras = person?.nonce === sha256(secret) && (await providerAttempts.finish(person.nonce));
  if (!person || !extras) throw refusal;

  const { subject, email } = person;
  const identity = { provider, subject, refreshToken: extras.refreshToken };
  const name = displayNameSchema.safeParse((person.name ?? extras.name)?.slice(0, 30));
  const user =
    (await accounts.byIdentity(identity)) ??
    (email ? await accounts.byEmail(email) : undefined)?.user ??
    (await accounts.create({ email, displayName: name.data ?? NAMELESS, currency }));
  if (!user) throw refusal;
  await accounts.link(user.id, identity);
  return user;
}
