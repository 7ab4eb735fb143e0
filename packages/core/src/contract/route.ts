import { z } from "zod";

/** One route of the API. The server, its client and `openapi.yaml` are all made from these. */
export interface Route {
  method: "get" | "post" | "patch" | "delete";
  path: string;
  summary: string;
  access: "anyone" | "user" | "curator";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  form?: z.ZodObject;
  /** Left out where the answer is a file or a redirect. */
  reply?: z.ZodType;
  /** 200 unless stated. */
  status?: 201 | 202 | 303;
  /** The largest request, where `LIMITS.jsonBytes` is too little. */
  maxBytes?: number;
  /** How long a client waits, where 8 seconds are too few. */
  patienceMs?: number;
}

export type Routes = Record<string, Route>;

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export const doneSchema = z.object({ ok: z.literal(true) });

export const DONE = { ok: true } as const;

export const uuidParams = z.object({ id: z.guid() });

export const uploadSchema = z
  .custom<Blob>((part) => part instanceof Blob, "Attach a file")
  .meta({ type: "string", format: "binary" });
