import { setTimeout as sleep } from "node:timers/promises";
import { type Brand, type Candidate, type SetIdentity, setKey } from "@studshelf/core";
import { startMailCatcher } from "../../dev/stand-ins/mail-catcher";
import { signUp } from "../../dev/testing/collector";
import { runAdmin, spawnApi } from "../../dev/testing/processes";
import { freePort, type Scratch } from "../../dev/testing/scratch";
import { timed } from "../measure";

export interface Answer {
  first: Candidate | undefined;
  ms: number;
  /** How long another route took while this picture was in work. */
  otherRouteMs: number;
  megabytes: number;
}

/** The production API in a process of its own, with a catalog to measure against. */
export interface Server {
  brands: Brand[];
  identify(image: Uint8Array): Promise<Answer>;
  setWithdrawn(set: SetIdentity, withdrawn: boolean): Promise<void>;
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Users take turns, so that none reaches the route's rate limit. */
const USERS = 4;
const OTHER_ROUTE_AFTER_MS = 100;

export async function startServer(
  scratch: Scratch,
  catalog: string,
  photos: string,
): Promise<Server> {
  const imported = await runAdmin(["catalog-import", catalog, "--photos", photos], scratch.env);
  if (imported.code) throw new Error(imported.output);

  const mail = await startMailCatcher();
  const env = { ...scratch.env, SMTP_URL: mail.url, PORT: await freePort() };
  let api = await spawnApi(env);
  const bystander = await signUp(api.url, mail);
  const users = await Promise.all(Array.from({ length: USERS }, () => signUp(api.url, mail)));
  let sent = 0;

  return {
    brands: (await bystander.api.brands()).items,
    async identify(image) {
      const user = users[sent++ % USERS] ?? bystander;
      const reply = user.api.identify({ form: { image: new Blob([image]) } });
      const [ms, otherRouteMs] = await Promise.all([
        timed(() => reply),
        sleep(OTHER_ROUTE_AFTER_MS).then(() => timed(() => bystander.api.brands())),
      ]);
      const [first] = (await reply).items;
      return { first, ms, otherRouteMs, megabytes: api.residentMegabytes() };
    },
    async setWithdrawn(set, withdrawn) {
      await scratch.sql(
        "update catalog_sets set withdrawn = $2, revision = default where set_key = $1",
        [setKey(set), withdrawn],
      );
    },
    async restart() {
      await api.stop();
      api = await spawnApi(env);
    },
    async close() {
      await Promise.all([api.stop(), mail.close()]);
    },
  };
}
