import { brandFinder, brandIdSchema, brandSlug } from "@studshelf/core";
import { eq } from "drizzle-orm";
import type { Db } from "../db/connection";
import { feedback, users } from "../db/schema/accounts";
import { brands } from "../db/schema/catalog";
import { accountStore } from "../stores/accounts";

export async function setCurator(db: Db, email: string, isCurator: boolean): Promise<void> {
  const accounts = accountStore(db);
  const account = await accounts.byEmail(email.trim().toLowerCase());
  if (!account) throw new Error(`No account has the address ${email}.`);
  await accounts.update(account.user.id, { isCurator });
  console.log(`${email} is ${isCurator ? "now" : "no longer"} a curator.`);
}

export async function addBrand(db: Db, name: string, aliases: string[]): Promise<void> {
  const id = brandIdSchema.safeParse(brandSlug(name)).data;
  if (!id) throw new Error("Write the name in Latin letters, and add other spellings as aliases.");
  const taken = [name, ...aliases].map(brandFinder(await db.select().from(brands))).find(Boolean);
  if (taken) throw new Error(`That name or alias already belongs to ${taken.name}.`);
  await db.insert(brands).values({ id, name, aliases, isFeatured: false, isMainstream: false });
  console.log(`Added ${name} as ${id}.`);
}

export async function listFeedback(db: Db): Promise<void> {
  const sent = await db
    .select({
      at: feedback.createdAt,
      text: feedback.text,
      name: users.displayName,
      email: users.email,
    })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .orderBy(feedback.createdAt);
  if (!sent.length) console.log("No feedback yet.");
  for (const { at, text, name, email } of sent) {
    const entry = `${at}  ${name} <${email ?? "no address"}>\n${text.replace(/^/gm, "  ")}\n`;
    // Control characters in users' text must not reach the terminal.
    console.log(entry.replace(/[^\P{Cc}\n]/gu, " "));
  }
}
