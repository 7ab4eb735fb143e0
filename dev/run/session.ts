import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { listen } from "@studshelf/api/http/listen";
import { createLog } from "@studshelf/api/log";
import { ensureDatabase } from "../backend/database";
import { startRealBackend } from "../backend/real";
import { startStandIns } from "../backend/stand-ins";
import { startFakeBackend } from "../fake-api/start";
import { API_PORT, APP_PORT } from "../ports";
import { addSampleAccounts } from "../samples/accounts";
import { addSampleCatalog } from "../samples/catalog";
import { TEST_LOGINS, TEST_PASSWORD } from "../samples/logins";
import { REBRICKABLE_LOGIN } from "../stand-ins/rebrickable";
import { type ExpoCommand, spawnExpo } from "./expo";

export interface Front {
  host: string;
  settings: Record<string, string>;
  expo: ExpoCommand;
  howToOpen: string[];
}

const APP_URL = `http://localhost:${APP_PORT}`;

export const IN_BROWSER: Front = {
  host: "127.0.0.1",
  settings: {
    CORS_ORIGINS: `${APP_URL},http://127.0.0.1:${APP_PORT}`,
    SIGN_IN_RETURN_URL: `${APP_URL}/signed-in.html`,
  },
  expo: { project: "browser", args: ["start", "--localhost", "--port", String(APP_PORT)] },
  howToOpen: [`App    ${APP_URL}`, "Phone  stop this, and run: npm run dev:phone"],
};

async function requireFree(port: number, host: string): Promise<void> {
  const probe = await listen({ fetch: () => new Response() }, port, host).catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that has it, and try again.`);
  });
  await probe.close();
}

function welcome(front: Front, apiUrl: string): string {
  const { apiKey, username, password } = REBRICKABLE_LOGIN;
  return [
    "\nStudshelf is running. Ctrl-C stops it.\n",
    ...front.howToOpen,
    `API    ${apiUrl}`,
    "Mail   caught and printed here\n",
    `Test logins, with the password ${TEST_PASSWORD}`,
    ...Object.values(TEST_LOGINS).map(({ email, about }) => `  ${email.padEnd(26)}${about}`),
    `Rebrickable stand-in: key ${apiKey}, username ${username}, password ${password}\n`,
  ].join("\n");
}

/** Runs the stand-ins, an API with sample data, and Expo, until one of them is stopped. */
export async function runDev(api: "real" | "fake", front: Front): Promise<void> {
  await requireFree(API_PORT, front.host);
  await requireFree(APP_PORT, front.host);
  const DATABASE_URL =
    api === "fake"
      ? "postgres://unused"
      : process.env.DATABASE_URL || (await ensureDatabase("studshelf_dev"));

  const standIns = await startStandIns(({ to, text }) => console.log(`\nMail to ${to}:\n${text}`));
  const settings = standIns.settings({
    DATABASE_URL,
    MEDIA_DIR: process.env.MEDIA_DIR || fileURLToPath(new URL("../.cache/media", import.meta.url)),
    HOST: front.host,
    PORT: String(API_PORT),
    ...front.settings,
  });
  const backend = await (api === "fake" ? startFakeBackend : startRealBackend)(
    settings,
    createLog("error"),
  );
  await addSampleCatalog(backend);
  await addSampleAccounts(backend.parts);

  const expo = spawnExpo({ ...front.expo, env: { ...front.expo.env, EXPO_PUBLIC_API: api } });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP", "exit"])
    process.on(signal, () => expo.kill());
  console.log(welcome(front, backend.url));

  const [code] = await once(expo, "exit");
  await backend.close();
  await standIns.close();
  process.exit(code ?? 0);
}
