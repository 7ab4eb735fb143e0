import { randomUUID } from "node:crypto";
import { hash } from "@node-rs/argon2";
import { readStarterSets } from "@studshelf/api/catalog/starter";
import type { Parts } from "@studshelf/api/parts";
import { listRoutes } from "@studshelf/api/routes/lists";
import { mediaRoutes } from "@studshelf/api/routes/media";
import { submissionRoutes } from "@studshelf/api/routes/submissions";
import type { ProfileChanges } from "@studshelf/api/stores/accounts";
import { type CatalogFacts, type Session, setKey } from "@studshelf/core";
import { drawCastle } from "./castle-picture";
import { retiringSample } from "./catalog";
import { asOwned, asWish, spread } from "./collection";
import { TEST_LOGINS, TEST_PASSWORD } from "./logins";

const PUBLIC_COLLECTORS = ["Castle Corner", "Steam and Studs", "Modular Street", "Quiet Shelf"];

interface SampleAccount extends ProfileChanges {
  email: string;
  displayName: string;
  owned?: CatalogFacts[];
  wanted?: CatalogFacts[];
}

async function addAccount(parts: Parts, sample: SampleAccount): Promise<Session> {
  const {
    email,
    displayName,
    isPublic,
    showCollection,
    isCurator,
    owned = [],
    wanted = [],
  } = sample;
  const { accounts } = parts.stores;
  const user = await accounts.create({
    email,
    displayName,
    currency: "EUR",
    passwordHash: await hash(TEST_PASSWORD),
  });
  if (!user) throw new Error(`${email} exists already. Drop the database to start afresh.`);
  await accounts.update(user.id, { isPublic, showCollection, isCurator });

  const session = { user, token: "" };
  const creating = (rows: object[]): { changes: object[] } => ({
    changes: rows.map((fields) => ({
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      fields,
    })),
  });
  await listRoutes(parts).pushOwned({ ...session, body: creating(owned.map(asOwned)) });
  await listRoutes(parts).pushWishlist({ ...session, body: creating(wanted.map(asWish)) });
  return session;
}

async function addSubmissions(parts: Parts, session: Session): Promise<void> {
  const { submit } = submissionRoutes(parts);
  const file = new Blob([await drawCastle(20)]);
  const { path } = await mediaRoutes(parts).uploadPhoto({
    ...session,
    form: { kind: "submission", file },
  });
  const payload = {
    brandId: "cada",
    setNumber: "SAMPLE-7",
    name: "Sample Hill Fort",
    pieces: 1260,
  };
  await submit({ ...session, body: { kind: "new", payload, photoPath: path } });

  const catalogSetId = (await parts.stores.catalog.lookUp(retiringSample()))?.id;
  await submit({
    ...session,
    body: { kind: "correction", catalogSetId, payload: { pieces: 1864, year: 2025 } },
  });
}

/** Adds the test logins, a few public collectors and pending submissions, once. */
export async function addSampleAccounts(parts: Parts): Promise<void> {
  const { accounts } = parts.stores;
  const present = await Promise.all(
    Object.values(TEST_LOGINS).map(({ email }) => accounts.byEmail(email)),
  );
  if (present.some(Boolean)) return;

  const sets = await readStarterSets();
  const castles = sets.filter((set) =>
    ["lumibricks/12011", "mould-king/22006"].includes(setKey(set)),
  );
  await addAccount(parts, TEST_LOGINS.empty);
  await addAccount(parts, { ...TEST_LOGINS.curator, isCurator: true });
  await addAccount(parts, {
    ...TEST_LOGINS.collector,
    owned: spread(sets, 32, 0).toSpliced(4, 0, ...castles),
    wanted: [retiringSample(), ...spread(sets, 4, 40)],
  });

  for (const [at, displayName] of PUBLIC_COLLECTORS.entries()) {
    const session = await addAccount(parts, {
      email: `public-${at}@studshelf.test`,
      displayName,
      isPublic: true,
      showCollection: at < PUBLIC_COLLECTORS.length - 1,
      owned: spread(sets, 60 - at * 14, at * 5),
    });
    if (at === 0) await addSubmissions(parts, session);
  }
}
