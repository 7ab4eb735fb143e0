import { Failure, type Session, type User } from "@studshelf/core";
import { addDays } from "date-fns/addDays";
import type { SessionStore } from "../stores/sessions";
import { randomToken, sha256 } from "./secrets";

const SESSION_DAYS = 90;

const inDays = (days: number): string => addDays(new Date(), days).toISOString();

export async function openSession(sessions: SessionStore, user: User): Promise<Session> {
  const token = randomToken();
  await sessions.add({
    tokenHash: sha256(token),
    userId: user.id,
    expiresAt: inDays(SESSION_DAYS),
  });
  return { token, user };
}

export async function userOfToken(sessions: SessionStore, token: string): Promise<User> {
  const tokenHash = sha256(token);
  const session = token ? await sessions.find(tokenHash) : undefined;
  if (!session || session.expiresAt < inDays(0)) {
    throw new Failure("signed_out", "Sign in to continue.");
  }
  // Sliding once a day spares every other request a write.
  if (session.expiresAt < inDays(SESSION_DAYS - 1)) {
    await sessions.extend(tokenHash, inDays(SESSION_DAYS));
  }
  return session.user;
}
