import { Failure } from "@studshelf/core";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { z } from "zod";

const PATIENCE_MS = 6000;

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  name: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  hd: z.string().optional(),
});

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

type Claims = z.infer<typeof claimsSchema>;

interface Person {
  subject: string;
  nonce: string;
  name: string | undefined;
  /** Only an address that the provider proves. */
  email: string | null;
}

export interface IdentityProvider {
  authorizeUrl(attempt: { state: string; nonce: string }): string;
  exchange(code: string): Promise<{ idToken: string; refreshToken: string | null }>;
  /** Nothing for a token that is forged, expired, or meant for another app. */
  verify(idToken: string): Promise<Person | undefined>;
  revoke(refreshToken: string): Promise<void>;
}

export interface OpenIdSetup {
  clientId: string;
  clientSecret(): Promise<string>;
  issuers: string[];
  urls: { authorize: string; token: string; keys: string; callback: string; revoke?: string };
  authorizeParams: Record<string, string>;
  provesEmail(claims: Claims): boolean;
}

export function openIdProvider(setup: OpenIdSetup): IdentityProvider {
  const { clientId, urls } = setup;
  const keys = createRemoteJWKSet(new URL(urls.keys));

  async function post(url: string, form: Record<string, string>): Promise<Response> {
    const client = { client_id: clientId, client_secret: await setup.clientSecret() };
    const reply = await fetch(url, {
      method: "POST",
      body: new URLSearchParams({ ...client, ...form }),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (!reply.ok) throw new Error(`${url} answered ${reply.status}`);
    return reply;
  }

  return {
    authorizeUrl(attempt) {
      const client = { client_id: clientId, redirect_uri: urls.callback, response_type: "code" };
      return `${urls.authorize}?${new URLSearchParams({ ...client, ...setup.authorizeParams, ...attempt })}`;
    },

    async exchange(code) {
      const grant = { code, grant_type: "authorization_code", redirect_uri: urls.callback };
      const tokens = tokensSchema.parse(await (await post(urls.token, grant)).json());
      return {
        idToken: tokens.id_token,
        refreshToken: (urls.revoke && tokens.refresh_token) || null,
      };
    },

    async verify(idToken) {
      const verified = await jwtVerify(idToken, keys, {
        issuer: setup.issuers,
        audience: clientId,
        algorithms: ["RS256"],
        requiredClaims: ["exp"],
      }).catch((error: unknown) => {
        if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) return;
        throw new Failure("source_failed", "The provider cannot be reached. Try again shortly.");
      });
      const claims = claimsSchema.safeParse(verified?.payload).data;
      if (!claims) return undefined;
      const email = (claims.email_verified && setup.provesEmail(claims) && claims.email) || null;
      return { subject: claims.sub, nonce: claims.nonce, name: claims.name, email };
    },

    async revoke(token) {
      if (urls.revoke) await post(urls.revoke, { token, token_type_hint: "refresh_token" });
    },
  };
}
