import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";

/** Below this, compressing costs more time than it saves. */
const COMPRESS_FROM = 16 * 1024;

const compress = promisify(gzip);

export async function jsonReply(
  context: Context,
  reply: unknown,
  status: ContentfulStatusCode,
): Promise<Response> {
  const text = JSON.stringify(reply);
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  if (text.length < COMPRESS_FROM || !context.req.header("Accept-Encoding")?.includes("gzip")) {
    return context.body(text, status, headers);
  }
  const packed = await compress(text, { level: 1, chunkSize: 2 ** 18 });
  return context.body(packed, status, { ...headers, "Content-Encoding": "gzip" });
}
