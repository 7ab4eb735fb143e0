import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

const PROJECTS = { browser: "../", phone: "../../apps/mobile/" } as const;

export interface ExpoCommand {
  project: keyof typeof PROJECTS;
  args: string[];
  env?: Record<string, string>;
}

/** Runs Expo's command line so that it calls no outside host. */
export function spawnExpo({ project, args, env }: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [cli, ...args], {
    cwd: fileURLToPath(new URL(PROJECTS[project], import.meta.url)),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      ...env,
    },
  });
}

export async function runExpo(command: ExpoCommand): Promise<void> {
  const [code] = await once(spawnExpo(command), "exit");
  if (code !== 0) throw new Error(`expo ${command.args.join(" ")} failed`);
}
