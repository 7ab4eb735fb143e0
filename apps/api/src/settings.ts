import { SIGN_IN_RETURN_LINK } from "@studshelf/core";
import { z } from "zod";

const text = z.string({ error: "is missing" });
const address = (protocol: RegExp, example: string): z.ZodString =>
  text.check(z.url({ protocol, error: `must be an address such as ${example}` }));
const web = address(/^https?$/, "https://api.example.com");
const names = text.transform((value) => value.split(",").map((name) => name.trim()));
const PORT_RANGE = "must be a number from 0 to 65535";

const database = {
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://host/db"),
};

const providers = {
  PUBLIC_URL: web.optional(),
  SIGN_IN_RETURN_URL: text.default(SIGN_IN_RETURN_LINK),
  APPLE_CLIENT_ID: text.optional(),
  APPLE_TEAM_ID: text.optional(),
  APPLE_KEY_ID: text.optional(),
  APPLE_PRIVATE_KEY: text.includes("PRIVATE KEY", "must be the text of the .p8 file").optional(),
  APPLE_ISSUERS: names.prefault("https://appleid.apple.com"),
  APPLE_AUTH_URL: web.default("https://appleid.apple.com/auth"),
  GOOGLE_CLIENT_ID: text.optional(),
  GOOGLE_CLIENT_SECRET: text.optional(),
  GOOGLE_ISSUERS: names.prefault("https://accounts.google.com,accounts.google.com"),
  GOOGLE_AUTHORIZE_URL: web.default("https://accounts.google.com/o/oauth2/v2/auth"),
  GOOGLE_TOKEN_URL: web.default("https://oauth2.googleapis.com/token"),
  GOOGLE_JWKS_URL: web.default("https://www.googleapis.com/oauth2/v3/certs"),
};

const NEEDED_WITH = {
  APPLE_CLIENT_ID: ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY", "PUBLIC_URL"],
  GOOGLE_CLIENT_ID: ["GOOGLE_CLIENT_SECRET", "PUBLIC_URL"],
} as const;

export const serverSettingsSchema = z
  .object({
    ...database,
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
    MAIL_FROM: text,
    MEDIA_DIR: text,
    HOST: text.default("127.0.0.1"),
    PORT: z.coerce.number(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(3001),
    LOG_LEVEL: z.enum(["info", "error", "silent"], "must be info, error or silent").default("info"),
    TRUSTED_PROXIES: names.default([]),
    CORS_ORIGINS: names.default([]),
    REBRICKABLE_URL: web.default("https://rebrickable.com/api/v3/"),
    ...providers,
  })
  .superRefine((settings, context) => {
    for (const given of ["APPLE_CLIENT_ID", "GOOGLE_CLIENT_ID"] as const) {
      for (const needed of NEEDED_WITH[given]) {
        if (!settings[given] || settings[needed]) continue;
        context.addIssue({ code: "custom", path: [needed], message: `is needed with ${given}` });
      }
    }
  });

export const adminSettingsSchema = z.object(database);
export const mediaSettingsSchema = z.object({ MEDIA_DIR: text });

export type Settings = z.infer<typeof serverSettingsSchema>;

/** Throws one line for each setting that is missing or wrong. An empty one counts as missing. */
export function readSettings<T>(schema: z.ZodType<T>, env: Record<string, string | undefined>): T {
  const read = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  if (read.success) return read.data;
  const lines = read.error.issues.map(
    ({ path, message }) => `The setting ${path.join()} ${message}.`,
  );
  throw new Error(lines.join("\n"));
}
