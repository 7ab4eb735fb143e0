import { z } from "zod";
import { Failure } from "../failure";
import { currencySchema } from "../money";
import { textSchema } from "../text";
import { displayNameSchema, userSchema } from "./account";
import { doneSchema, listOf, type Routes } from "./route";

export const CODE_MINUTES = 10;

export const PROVIDERS = ["apple", "google"] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PROVIDER_NAMES: Record<Provider, string> = { apple: "Apple", google: "Google" };

export function providerRefusal(provider: Provider): Failure {
  return new Failure("wrong_login", `${PROVIDER_NAMES[provider]} did not sign you in. Try again.`);
}

/** The one link by which a provider's sign-in returns to the app. */
export const SIGN_IN_RETURN_LINK = "studshelf://signed-in";

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true, error: "Enter your e-mail address" })
  .check(z.email({ pattern: z.regexes.html5Email, error: "Enter your e-mail address" }));

const code = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "Enter the six digits from the e-mail");

const password = z.string().max(200, "Use at most 200 characters");
const newPassword = password.min(8, "Use at least 8 characters");

export const passwordLoginSchema = z.object({
  email,
  password: password.min(1, "Enter your password"),
});

export const codeLoginSchema = z.object({ email, code });

const providerLoginSchema = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().max(8192),
  secret: z.string().min(32).max(200).describe("The text whose SHA-256 began the sign-in"),
  currency: currencySchema.optional(),
});

export type ProviderLogin = z.infer<typeof providerLoginSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type Session = z.infer<typeof sessionSchema>;

export const authContract = {
  requestCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a code that signs up, signs in or resets a password",
    access: "anyone",
    body: z.object({ email }),
    reply: doneSchema,
    status: 202,
  },
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account",
    access: "anyone",
    body: z.object({
      email,
      code,
      password: newPassword,
      displayName: displayNameSchema,
      currency: currencySchema.optional(),
    }),
    reply: sessionSchema,
  },
  signIn: {
    method: "post",
    path: "/auth/signin",
    summary: "Sign in by password, by code, or with an Apple or Google identity token",
    access: "anyone",
    body: z.union(
      [passwordLoginSchema, codeLoginSchema, providerLoginSchema],
      "Send an e-mail address with a password or a code, or a provider with idToken and secret",
    ),
    reply: sessionSchema,
  },
  resetPassword: {
    method: "post",
    path: "/auth/reset",
    summary: "Set a new password and end the other sessions",
    access: "anyone",
    body: z.object({ email, code, password: newPassword }),
    reply: sessionSchema,
  },
  signOut: {
    method: "post",
    path: "/auth/signout",
    summary: "End this session",
    access: "user",
    reply: doneSchema,
  },
} as const satisfies Routes;

const providerParams = z.object({ provider: z.enum(PROVIDERS) });

const providerAnswerSchema = z
  .object({ state: textSchema(200), code: textSchema(2000), user: textSchema(2000) })
  .partial();

export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

export const providerContract = {
  providers: {
    method: "get",
    path: "/auth/providers",
    summary: "The identity providers that this server is set up for",
    access: "anyone",
    reply: listOf(z.enum(PROVIDERS)),
  },
  startProvider: {
    method: "get",
    path: "/auth/:provider/start",
    summary: "Send a browser to the provider",
    access: "anyone",
    params: providerParams,
    query: z.object({ nonce: z.string().regex(/^[0-9a-f]{64}$/, "Send a SHA-256 in hex") }),
    status: 303,
  },
  providerCallback: {
    method: "get",
    path: "/auth/:provider/callback",
    summary: "Take Google's answer, and send the browser to the app with the identity token",
    access: "anyone",
    params: providerParams,
    query: providerAnswerSchema,
    status: 303,
  },
  providerFormCallback: {
    method: "post",
    path: "/auth/:provider/callback",
    summary: "Take Apple's answer, and send the browser to the app with the identity token",
    access: "anyone",
    params: providerParams,
    form: providerAnswerSchema,
    status: 303,
  },
} as const satisfies Routes;
