import type { Identifier } from "@studshelf/identify";
import type { BrandDirectory } from "./catalog/brand-directory";
import type { CodeSender } from "./gateways/mail";
import type { IdentityProviders } from "./gateways/providers";
import type { Rebrickable } from "./gateways/rebrickable";
import type { Logger } from "./log";
import type { PhotoLibrary } from "./media/photos";
import type { Settings } from "./settings";
import type { Stores } from "./stores/stores";
import type { Throttle } from "./throttle";

/** Everything that the routes work with. An entry point builds these and hands them in. */
export interface Parts {
  settings: Pick<Settings, "TRUSTED_PROXIES" | "CORS_ORIGINS" | "SIGN_IN_RETURN_URL">;
  log: Logger;
  stores: Stores;
  brands: BrandDirectory;
  throttle: Throttle;
  sender: CodeSender;
  photos: PhotoLibrary;
  providers: IdentityProviders;
  rebrickable: Rebrickable;
  identifier: Identifier;
  /** Has the job run that removes deleted accounts. */
  startRemoval(): Promise<void>;
}
