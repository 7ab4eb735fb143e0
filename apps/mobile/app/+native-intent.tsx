import { SIGN_IN_RETURN_LINK } from "@studshelf/core";

/** On Android a provider's return link also reaches the router, but it is the sign-in's alone. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(SIGN_IN_RETURN_LINK) ? null : path;
}
