import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { freePort } from "./scratch";

type Env = Record<string, string>;

const MEGABYTES_PER_KIB = 1024 / 1e6;

const cwd = fileURLToPath(new URL("../..", import.meta.url));

function spawnEntry(
  entry: string,
  args: string[],
  env: Env,
  stdout: "pipe" | "ignore",
): ChildProcess {
  return spawn(process.execPath, ["--import", "tsx", `apps/api/src/${entry}`, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", stdout, "pipe"],
  });
}

/** Runs `npm run admin` to its end. */
export async function runAdmin(
  args: string[],
  env: Env,
): Promise<{ code: number; output: string }> {
  const child = spawnEntry("admin/main.ts", args, env, "pipe");
  const outputs = [child.stdout, child.stderr].map((stream) => (stream ? text(stream) : ""));
  const [code] = await once(child, "exit");
  return { code, output: (await Promise.all(outputs)).join("") };
}

export interface ApiProcess {
  url: string;
  residentMegabytes(): number;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the API as `npm start` does. Fails with what it printed if it ends before it serves. */
export async function spawnApi(env: Env): Promise<ApiProcess> {
  const PORT = env.PORT ?? (await freePort());
  const child = spawnEntry(
    "main.ts",
    [],
    { MAIL_FROM: "codes@studshelf.test", ...env, PORT },
    "ignore",
  );
  const [exited, complaints] = [once(child, "exit"), child.stderr ? text(child.stderr) : ""];
  const url = `http://127.0.0.1:${PORT}`;
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error(await complaints);
    await sleep(50);
  }
  return {
    url,
    residentMegabytes: () =>
      Number(execFileSync("ps", ["-o", "rss=", "-p", String(child.pid)])) * MEGABYTES_PER_KIB,
    async stop(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
