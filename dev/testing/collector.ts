import { randomUUID } from "node:crypto";
import type { Api, Session } from "@studshelf/core";
import { createApiClient } from "@studshelf/mobile/api/client";
import { TEST_PASSWORD } from "../samples/logins";
import type { MailCatcher } from "../stand-ins/mail-catcher";

export interface TestUser extends Session {
  email: string;
  password: string;
  /** The app's own client, signed in. */
  api: Api;
}

export interface SignUpDetails {
  email?: string;
  displayName?: string;
  currency?: string;
}

/** Creates an account as a user would: by a mailed code. */
export async function signUp(
  baseUrl: string,
  mail: MailCatcher,
  details: SignUpDetails = {},
): Promise<TestUser> {
  const {
    email = `${randomUUID().slice(0, 8)}@example.com`,
    displayName = "Test Collector",
    currency = "EUR",
  } = details;
  const guest = createApiClient({ baseUrl });
  await guest.requestCode({ body: { email } });
  const login = { email, password: TEST_PASSWORD };
  const session = await guest.signUp({
    body: { ...login, code: mail.codeFor(email), displayName, currency },
  });
  return { ...login, ...session, api: createApiClient({ baseUrl, token: session.token }) };
}
