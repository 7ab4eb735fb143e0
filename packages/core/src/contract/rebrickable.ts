import { z } from "zod";
import { textSchema } from "../text";
import { listOf, type Routes } from "./route";

const credential = (error: string): z.ZodString =>
  z
    .string()
    .trim()
    .regex(/^[\w-]{1,200}$/, error);

const apiKey = credential("Paste the API key as Rebrickable shows it");

export const rebrickableTokenSchema = z.object({
  apiKey,
  userToken: credential("Paste the user token as Rebrickable shows it"),
});

export const rebrickablePasswordSchema = z.object({
  apiKey,
  username: textSchema(254).trim().min(1, "Enter your Rebrickable username"),
  password: textSchema(200).min(1, "Enter your Rebrickable password"),
});

const loginSchema = z.union(
  [rebrickableTokenSchema, rebrickablePasswordSchema],
  "Send apiKey with userToken, or with username and password",
);

export type RebrickableAccess = z.infer<typeof rebrickableTokenSchema>;
export type RebrickableLogin = z.infer<typeof loginSchema>;

const setListSchema = z.object({ id: z.number(), name: z.string(), sets: z.number() });

export type RebrickableList = z.infer<typeof setListSchema>;

const csvRowSchema = z.object({
  brand: z.string(),
  set_number: z.string(),
  name: z.string(),
  pieces: z.string(),
  quantity: z.string(),
});

export type RebrickableRow = z.infer<typeof csvRowSchema>;

/** A call may queue behind other users', since the whole server makes one a second. */
const relayed = { method: "post", access: "user", patienceMs: 90_000 } as const;

export const rebrickableContract = {
  rebrickableLists: {
    ...relayed,
    path: "/imports/rebrickable/lists",
    summary: "The set lists of a Rebrickable account, and the token that reads them",
    body: loginSchema,
    reply: listOf(setListSchema).extend({ userToken: z.string() }),
  },
  rebrickableSets: {
    ...relayed,
    path: "/imports/rebrickable/sets",
    summary: "One page of a Rebrickable set list, as CSV rows",
    body: rebrickableTokenSchema.extend({ listId: z.int().min(0), page: z.int().min(1).max(100) }),
    reply: listOf(csvRowSchema).extend({ total: z.number(), more: z.boolean() }),
  },
} as const satisfies Routes;
