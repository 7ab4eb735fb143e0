import { PROVIDER_NAMES, type Provider, providerRefusal } from "@studshelf/core";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { parse } from "expo-linking";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useServices } from "@/device/services";
import { useSession } from "../session/session-context";
import { useRemote } from "../session/use-remote";
import { deviceCurrency } from "./device-currency";

export function ProviderButtons(): ReactNode {
  const { apiUrl, openSignIn } = useServices();
  const { api, begin } = useSession();
  const providers = useRemote(["providers"], () => api.providers());

  async function signInWith(provider: Provider): Promise<void> {
    // Only the hash leaves the app, so a token that is caught on its way back is of no use.
    const secret = randomUUID() + randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
    const link = await openSignIn(`${apiUrl}/auth/${provider}/start?nonce=${nonce}`);
    const { idToken, failed } = (link && parse(link).queryParams) || {};
    if (failed) throw providerRefusal(provider);
    if (typeof idToken !== "string") return;
    await begin(
      await api.signIn({ body: { provider, idToken, secret, currency: deviceCurrency() } }),
    );
  }

  return providers.data?.items.map((provider) => (
    <Button
      key={provider}
      icon={`logo-${provider}`}
      label={`Continue with ${PROVIDER_NAMES[provider]}`}
      onPress={() => signInWith(provider)}
    />
  ));
}
