import {
  CODE_MINUTES,
  Failure,
  PROVIDERS,
  type Provider,
  type ProviderAnswer,
  type providerContract,
} from "@studshelf/core";
import { addMinutes } from "date-fns/addMinutes";
import { randomToken } from "../auth/secrets";
import type { IdentityProvider } from "../gateways/identity";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

const redirect = (to: string): Response =>
  new Response(null, { status: 303, headers: { Location: to, "Cache-Control": "no-store" } });

/** Apple sends the name once, beside the first code, as JSON. */
function nameIn(user = "{}"): string | null {
  const { firstName, lastName } = Object(JSON.parse(user).name) as Record<string, unknown>;
  return [firstName, lastName].filter(Boolean).join(" ") || null;
}

export function providerRoutes(parts: Parts): Handlers<typeof providerContract> {
  const { providers, throttle, settings, log } = parts;
  const attempts = parts.stores.providerAttempts;

  function setUp(provider: Provider): IdentityProvider {
    if (!providers[provider]) throw new Failure("not_found", "That provider is not set up here.");
    return providers[provider];
  }

  /** What the app is told: the identity token, that it failed, or nothing if the user cancelled. */
  async function outcome(
    provider: IdentityProvider,
    { state, code, user }: ProviderAnswer,
  ): Promise<string> {
    if (!code) return "";
    const nonce = await attempts.claim(state ?? "");
    if (!nonce) return "failed=1";
    try {
      const { idToken, refreshToken } = await provider.exchange(code);
      await attempts.keep(nonce, { refreshToken, name: nameIn(user) });
      return `idToken=${encodeURIComponent(idToken)}`;
    } catch (error) {
      log.error({ error }, "A provider's code could not be exchanged");
      return "failed=1";
    }
  }

  const backToApp = async (provider: Provider, answer: ProviderAnswer): Promise<Response> =>
    redirect(`${settings.SIGN_IN_RETURN_URL}?${await outcome(setUp(provider), answer)}`);

  return {
    providers: async () => ({ items: PROVIDERS.filter((provider) => providers[provider]) }),

    async startProvider({ params, query: { nonce }, address }) {
      const provider = setUp(params.provider);
      await throttle.spend("loginsPerAddress", address);
      const attempt = { nonce, state: randomToken() };
      await attempts.begin({
        ...attempt,
        expiresAt: addMinutes(new Date(), CODE_MINUTES).toISOString(),
      });
      return redirect(provider.authorizeUrl(attempt));
    },

    providerCallback: ({ params, query }) => backToApp(params.provider, query),
    providerFormCallback: ({ params, form }) => backToApp(params.provider, form),
  };
}
