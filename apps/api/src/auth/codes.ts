import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { CODE_MINUTES } from "@studshelf/core";
import { addMinutes } from "date-fns/addMinutes";
import type { CodeStore } from "../stores/codes";

const TRIES = 5;

export async function issueCode(codes: CodeStore, email: string): Promise<string> {
  const code = randomInt(1_000_000).toString().padStart(6, "0");
  const expiresAt = addMinutes(new Date(), CODE_MINUTES).toISOString();
  await codes.put({ email, codeHash: await hash(code), triesLeft: TRIES, expiresAt });
  return code;
}

/** Takes as long when there is no hash, so that timing tells nothing. */
export async function matches(stored: string | null | undefined, typed: string): Promise<boolean> {
  if (stored) return verify(stored, typed);
  await hash(typed);
  return false;
}

/** Uses up a right code. One that does not `suit` its purpose only loses a try. */
export async function redeemCode(
  codes: CodeStore,
  { email, code }: { email: string; code: string },
  suits: boolean,
): Promise<boolean> {
  const stored = (await codes.spendTry(email)) ?? "";
  return (await matches(stored, code)) && suits && codes.useUp(email, stored);
}
