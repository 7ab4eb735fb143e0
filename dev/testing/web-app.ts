import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { serveStatic } from "@hono/node-server/serve-static";
import { type Listening, listen } from "@studshelf/api/http/listen";
import { Hono } from "hono";
import { runExpo } from "../run/expo";

const root = fileURLToPath(new URL("../dist", import.meta.url));

/** Builds the browser entry as a release would be built. */
export function buildWebApp(): Promise<void> {
  return runExpo({ project: "browser", args: ["export", "--platform", "web"] });
}

export function serveWebApp(): Promise<Listening> {
  const app = new Hono()
    .use("/:folder{_expo|assets}/*", async (c, next) => {
      await next();
      c.header("Cache-Control", "max-age=3600, immutable");
    })
    .use(serveStatic({ root }), serveStatic({ root, path: "index.html" }));
  return listen(app);
}

/** The Chromium that `CHROMIUM` names, or the one on the PATH. */
export function findChromium(): string {
  const onPath =
    "command -v chromium || command -v chromium-browser || command -v google-chrome || true";
  const found =
    process.env.CHROMIUM || execFileSync("sh", ["-c", onPath], { encoding: "utf8" }).trim();
  if (!found)
    throw new Error("Chromium is not on the PATH. Install it, or set CHROMIUM to its file.");
  return found;
}
