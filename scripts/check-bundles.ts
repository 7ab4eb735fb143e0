/** Compiles the iOS and Android bundles, and checks that they hold the phone's app alone. */
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runExpo } from "../dev/run/expo";

const PLATFORMS = ["ios", "android"] as const;

// Source maps name each file from the repository's root.
const PHONE_ENTRY = "/apps/mobile/index.ts";
const NOT_FOR_PHONES = /^\/dev\/|\/node_modules\/react-native-web\//;

/** Hermes ships no compiler for Linux on Arm. */
const WITH_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(path, "utf8"));
}

async function checkBundle(platform: string, path: string): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(`${path}.map`);
  const megabytes = ((await stat(path)).size / 1e6).toFixed(1);
  const form = WITH_BYTECODE ? "Hermes bytecode" : "JavaScript";
  console.log(`${platform}: ${megabytes} MB of ${form}, from ${sources.length} files`);

  const faults = sources.filter((file) => NOT_FOR_PHONES.test(file)).map((file) => `holds ${file}`);
  if (!sources.includes(PHONE_ENTRY)) faults.push(`lacks ${PHONE_ENTRY}`);
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}`);
  if (faults.length) process.exitCode = 1;
}

const folder = await mkdtemp(join(tmpdir(), "studshelf-bundles-"));
try {
  await runExpo({
    project: "phone",
    args: [
      "export",
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      `--output-dir=${folder}`,
      "--source-maps",
      ...(WITH_BYTECODE ? [] : ["--no-bytecode"]),
    ],
    env: { API_URL: "https://api.example.com" },
  });
  const { fileMetadata } = await readJson<Metadata>(join(folder, "metadata.json"));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, join(folder, fileMetadata[platform].bundle));
  }
} finally {
  await rm(folder, { recursive: true, force: true });
}
