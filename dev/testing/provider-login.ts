import { randomToken, sha256 } from "@studshelf/api/auth/secrets";
import { type Provider, type ProviderLogin, SIGN_IN_RETURN_LINK } from "@studshelf/core";

type Form = Record<string, string>;

function browse(url: string, form?: Form): Promise<Response> {
  return fetch(url, {
    redirect: "manual",
    ...(form && { method: "POST", body: new URLSearchParams(form) }),
  });
}

const onward = (reply: Response): string => reply.headers.get("location") ?? "";

function formIn(page: string): Form {
  const inputs = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)];
  return Object.fromEntries(
    inputs.map(([, name, value = ""]) => [name, value.replaceAll("&quot;", '"')]),
  );
}

/** Walks a browser's way through the stand-in provider, and returns what the app would post. */
export async function providerLogin(
  apiUrl: string,
  provider: Provider,
  person: Form,
): Promise<ProviderLogin> {
  const secret = randomToken();
  const start = await browse(`${apiUrl}/auth/${provider}/start?nonce=${sha256(secret)}`);
  const consent = await browse(onward(start), { hosted: "on", name: "Some Collector", ...person });
  const callback = onward(consent)
    ? await browse(onward(consent))
    : await browse(`${apiUrl}/auth/${provider}/callback`, formIn(await consent.text()));
  return {
    provider,
    secret,
    idToken: onward(callback).replace(`${SIGN_IN_RETURN_LINK}?idToken=`, ""),
  };
}
