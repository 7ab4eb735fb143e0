import { SIGN_IN_RETURN_LINK } from "@studshelf/core";

interface Arrival {
  path: string;
  /** Whether the link has started the app, which then needs a screen to open on. */
  initial: boolean;
}

/** On Android a provider's return link also reaches the router, but it is the sign-in's alone. */
export function redirectSystemPath({ path, initial }: Arrival): string | null {
  if (!path.startsWith(SIGN_IN_RETURN_LINK)) return path;
  return initial ? "/" : null;
}
