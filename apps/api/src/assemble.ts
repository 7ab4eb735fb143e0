import { createIdentifier, createPhotoDescriber } from "@studshelf/identify";
import { brandDirectory } from "./catalog/brand-directory";
import { smtpSender } from "./gateways/mail";
import type { MediaFiles } from "./gateways/media-files";
import { identityProviders } from "./gateways/providers";
import { createRebrickable } from "./gateways/rebrickable";
import type { Logger } from "./log";
import { photoLibrary } from "./media/photos";
import type { Parts } from "./parts";
import type { Settings } from "./settings";
import { createThrottle, type LimiterFactory, rebrickablePace } from "./throttle";

/** The parts that hold state. */
interface Keeping extends Pick<Parts, "stores" | "startRemoval"> {
  files: MediaFiles;
  limiter: LimiterFactory;
}

/** Builds the other parts around those that hold state. `release` ends their worker threads. */
export function assembleParts(
  settings: Settings,
  log: Logger,
  { stores, files, limiter, startRemoval }: Keeping,
): { parts: Parts; release(): Promise<void> } {
  const describer = createPhotoDescriber();
  const identifier = createIdentifier(stores.identify);
  return {
    parts: {
      settings,
      log,
      stores,
      startRemoval,
      identifier,
      brands: brandDirectory(stores.catalog),
      throttle: createThrottle(limiter),
      sender: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
      photos: photoLibrary(stores.media, files, describer.describe),
      providers: identityProviders(settings),
      rebrickable: createRebrickable({
        baseUrl: settings.REBRICKABLE_URL,
        pace: rebrickablePace(limiter),
      }),
    },
    async release() {
      await Promise.all([identifier.close(), describer.close()]);
    },
  };
}
