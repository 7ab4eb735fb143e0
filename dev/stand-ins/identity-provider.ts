import { randomUUID } from "node:crypto";
import { listen } from "@studshelf/api/http/listen";
import { Hono } from "hono";
import { html } from "hono/html";
import { exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from "jose";

const GOOGLE_SECRET = "stand-in-secret";

export interface IdentityStandIn {
  /** The server's settings that point Apple and Google here. */
  settings: Record<string, string>;
  sign(claims: JWTPayload): Promise<string>;
  issuedRefreshTokens: string[];
  revokedTokens: string[];
  close(): Promise<void>;
}

type Form = Record<string, string>;

const page = (body: unknown): ReturnType<typeof html> =>
  html`<!doctype html><html lang="en"><title>Stand-in sign-in</title>
    <meta name="viewport" content="width=device-width" />
    <body style="font: 16px sans-serif; margin: 2em; line-height: 2.5">${body}</body></html>`;

/** Plays Apple and Google: it signs in whoever is typed in, and signs real tokens. */
export async function startIdentityProvider(): Promise<IdentityStandIn> {
  const keys = await generateKeyPair("RS256");
  const appKeys = await generateKeyPair("ES256", { extractable: true });
  const grants = new Map<string, JWTPayload>();
  const [issuedRefreshTokens, revokedTokens]: [string[], string[]] = [[], []];

  const sign = (claims: JWTPayload): Promise<string> =>
    new SignJWT({ exp: Date.now() / 1000 + 600, ...claims })
      .setProtectedHeader({ alg: "RS256" })
      .sign(keys.privateKey);

  async function isOurApp(
    provider: string,
    { client_secret = "", client_id }: Form,
  ): Promise<boolean> {
    if (provider === "google") return client_secret === GOOGLE_SECRET;
    const expected = { audience: "https://appleid.apple.com", subject: client_id };
    return jwtVerify(client_secret, appKeys.publicKey, expected).then(Boolean, () => false);
  }

  const app = new Hono();
  app.get("/:provider/keys", async (c) => c.json({ keys: [await exportJWK(keys.publicKey)] }));

  app.get("/:provider/authorize", (c) =>
    c.html(
      page(html`<h1>Stand-in for ${c.req.param("provider")}</h1><form method="post">
        <label>E-mail <input name="email" value="stand-in@example.com" /></label><br />
        <label>Name <input name="name" value="Stand-in Collector" /></label><br />
        <label><input name="hosted" type="checkbox" checked /> The provider hosts this address</label>
        <br /><button>Continue</button></form>`),
    ),
  );

  app.post("/:provider/authorize", async (c) => {
    const provider = c.req.param("provider");
    const { client_id: aud, redirect_uri: back, nonce, state = "" } = c.req.query();
    const { email = "", name, hosted } = await c.req.parseBody<Form>();
    const code = randomUUID();
    const claims = { iss: `${url}/${provider}`, aud, sub: `${provider}-${email}`, nonce, email };
    if (provider === "google") {
      grants.set(code, {
        ...claims,
        name,
        email_verified: true,
        hd: hosted && email.split("@")[1],
      });
      return c.redirect(`${back}?${new URLSearchParams({ code, state })}`, 303);
    }
    grants.set(code, { ...claims, email_verified: String(Boolean(hosted)) });
    const answer = Object.entries({
      code,
      state,
      user: JSON.stringify({ name: { firstName: name } }),
    });
    const inputs = answer.map(
      ([key, value]) => html`<input hidden name="${key}" value="${value}" />`,
    );
    return c.html(
      page(html`<form method="post" action="${back}">${inputs}</form>
        <script>document.forms[0].submit()</script>`),
    );
  });

  app.post("/:provider/:step{token|revoke}", async (c) => {
    const form = await c.req.parseBody<Form>();
    if (!(await isOurApp(c.req.param("provider"), form)))
      return c.json({ error: "invalid_client" }, 400);
    if (c.req.param("step") === "revoke") {
      revokedTokens.push(form.token ?? "");
      return c.body(null);
    }
    const claims = grants.get(form.code ?? "");
    if (!claims) return c.json({ error: "invalid_grant" }, 400);
    grants.delete(form.code ?? "");
    issuedRefreshTokens.push(randomUUID());
    return c.json({ id_token: await sign(claims), refresh_token: issuedRefreshTokens.at(-1) });
  });

  const { url, close } = await listen(app);
  return {
    sign,
    issuedRefreshTokens,
    revokedTokens,
    close,
    settings: {
      APPLE_CLIENT_ID: "app.studshelf.signin",
      APPLE_TEAM_ID: "STANDIN",
      APPLE_KEY_ID: "STANDIN",
      APPLE_PRIVATE_KEY: await exportPKCS8(appKeys.privateKey),
      APPLE_ISSUERS: `${url}/apple`,
      APPLE_AUTH_URL: `${url}/apple`,
      GOOGLE_CLIENT_ID: "studshelf-web",
      GOOGLE_CLIENT_SECRET: GOOGLE_SECRET,
      GOOGLE_ISSUERS: `${url}/google`,
      GOOGLE_AUTHORIZE_URL: `${url}/google/authorize`,
      GOOGLE_TOKEN_URL: `${url}/google/token`,
      GOOGLE_JWKS_URL: `${url}/google/keys`,
    },
  };
}
