import type { Provider } from "@studshelf/core";
import { importPKCS8, SignJWT } from "jose";
import type { Settings } from "../settings";
import { type IdentityProvider, openIdProvider } from "./identity";

export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;

function callbackUrl({ PUBLIC_URL = "" }: Settings, provider: Provider): string {
  return `${PUBLIC_URL.replace(/\/$/, "")}/auth/${provider}/callback`;
}

function apple(settings: Settings, clientId: string): IdentityProvider {
  const { APPLE_AUTH_URL: base, APPLE_KEY_ID, APPLE_TEAM_ID, APPLE_PRIVATE_KEY = "" } = settings;
  return openIdProvider({
    clientId,
    clientSecret: async () =>
      new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: "https://appleid.apple.com" })
        .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(await importPKCS8(APPLE_PRIVATE_KEY, "ES256")),
    issuers: settings.APPLE_ISSUERS,
    urls: {
      authorize: `${base}/authorize`,
      token: `${base}/token`,
      keys: `${base}/keys`,
      revoke: `${base}/revoke`,
      callback: callbackUrl(settings, "apple"),
    },
    authorizeParams: { scope: "name email", response_mode: "form_post" },
    provesEmail: () => true,
  });
}

function google(settings: Settings, clientId: string): IdentityProvider {
  return openIdProvider({
    clientId,
    clientSecret: async () => settings.GOOGLE_CLIENT_SECRET ?? "",
    issuers: settings.GOOGLE_ISSUERS,
    urls: {
      authorize: settings.GOOGLE_AUTHORIZE_URL,
      token: settings.GOOGLE_TOKEN_URL,
      keys: settings.GOOGLE_JWKS_URL,
      callback: callbackUrl(settings, "google"),
    },
    authorizeParams: { scope: "openid email profile", prompt: "select_account" },
    // Google vouches only for addresses that it hosts. Any other may have changed hands.
    provesEmail: ({ email, hd }) => Boolean(hd || email?.endsWith("@gmail.com")),
  });
}

/** A provider without settings is left out, and so gets no button in the app. */
export function identityProviders(settings: Settings): IdentityProviders {
  const { APPLE_CLIENT_ID, GOOGLE_CLIENT_ID } = settings;
  return {
    apple: APPLE_CLIENT_ID ? apple(settings, APPLE_CLIENT_ID) : undefined,
    google: GOOGLE_CLIENT_ID ? google(settings, GOOGLE_CLIENT_ID) : undefined,
  };
}
