import { readSettings, type Settings, serverSettingsSchema } from "@studshelf/api/settings";
import { type IdentityStandIn, startIdentityProvider } from "../stand-ins/identity-provider";
import { type CaughtMail, type MailCatcher, startMailCatcher } from "../stand-ins/mail-catcher";
import { startRebrickable } from "../stand-ins/rebrickable";

/** Everything outside that the API talks to, played on loopback. */
export interface StandIns {
  mail: MailCatcher;
  identity: IdentityStandIn;
  rebrickable: Awaited<ReturnType<typeof startRebrickable>>;
  /** The server's environment for these stand-ins, with `more` on top. */
  env(more: Record<string, string>): Record<string, string>;
  settings(more: Record<string, string>): Settings;
  close(): Promise<void>;
}

export async function startStandIns(onMail?: (mail: CaughtMail) => void): Promise<StandIns> {
  const [mail, identity, rebrickable] = await Promise.all([
    startMailCatcher(onMail),
    startIdentityProvider(),
    startRebrickable(),
  ]);
  const env: StandIns["env"] = (more) => ({
    SMTP_URL: mail.url,
    MAIL_FROM: "Studshelf <codes@studshelf.test>",
    REBRICKABLE_URL: rebrickable.url,
    PUBLIC_URL: `http://127.0.0.1:${more.PORT}`,
    ...identity.settings,
    ...more,
  });
  return {
    mail,
    identity,
    rebrickable,
    env,
    settings: (more) => readSettings(serverSettingsSchema, env(more)),
    async close() {
      await Promise.all([mail.close(), identity.close(), rebrickable.close()]);
    },
  };
}
