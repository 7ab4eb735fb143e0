import type { CatalogSource } from "@studshelf/identify";
import type { PooledDb } from "../db/connection";
import type { Logger } from "../log";
import { type AccountStore, accountStore } from "./accounts";
import { type AlertStore, alertStore } from "./alerts";
import { type CatalogStore, catalogStore } from "./catalog";
import { type CodeStore, codeStore } from "./codes";
import { type CommunityStore, communityStore } from "./community";
import { identifySource } from "./identify";
import { type ListStore, listStore } from "./lists";
import { type MediaStore, mediaStore } from "./media";
import { type ProviderAttemptStore, providerAttemptStore } from "./provider-attempts";
import { type SessionStore, sessionStore } from "./sessions";
import { type SubmissionStore, submissionStore } from "./submissions";

export interface Stores {
  accounts: AccountStore;
  sessions: SessionStore;
  codes: CodeStore;
  providerAttempts: ProviderAttemptStore;
  catalog: CatalogStore;
  lists: ListStore;
  alerts: AlertStore;
  submissions: SubmissionStore;
  community: CommunityStore;
  media: MediaStore;
  identify: CatalogSource;
}

export function postgresStores(db: PooledDb, log: Logger): Stores {
  return {
    accounts: accountStore(db),
    sessions: sessionStore(db),
    codes: codeStore(db),
    providerAttempts: providerAttemptStore(db),
    catalog: catalogStore(db),
    lists: listStore(db),
    alerts: alertStore(db),
    submissions: submissionStore(db),
    community: communityStore(db, log),
    media: mediaStore(db),
    identify: identifySource(db),
  };
}
