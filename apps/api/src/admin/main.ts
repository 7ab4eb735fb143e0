import { Command } from "commander";
import { connect, type PooledDb } from "../db/connection";
import { prepareDatabase } from "../db/prepare";
import { exitWith } from "../log";
import { adminSettingsSchema, mediaSettingsSchema, readSettings } from "../settings";
import { renewGeneration } from "../stores/generation";
import { importCatalog } from "./catalog-import";
import { addBrand, listFeedback, setCurator } from "./commands";

async function withDatabase(work: (db: PooledDb) => Promise<void>): Promise<void> {
  const connection = connect(readSettings(adminSettingsSchema, process.env).DATABASE_URL);
  await prepareDatabase(connection);
  await work(connection.db);
  await connection.pool.end();
}

const admin = new Command("npm run admin --").description("Run a Studshelf server's chores");

admin
  .command("catalog-import <file>")
  .description("load or update catalog sets from our CSV, or from Rebrickable's sets.csv.gz")
  .option("--photos <dir>", "the folder with the files that the photo column names")
  .action((file: string, { photos }: { photos?: string }) => {
    const folders = photos
      ? { from: photos, mediaDir: readSettings(mediaSettingsSchema, process.env).MEDIA_DIR }
      : undefined;
    return withDatabase((db) => importCatalog(db, file, folders));
  });

admin
  .command("curator-grant <email>")
  .description("let an account review submissions")
  .action((email: string) => withDatabase((db) => setCurator(db, email, true)));

admin
  .command("curator-revoke <email>")
  .description("take that right away")
  .action((email: string) => withDatabase((db) => setCurator(db, email, false)));

admin
  .command("brand-add <name> [aliases...]")
  .description("add a brand")
  .action((name: string, aliases: string[]) => withDatabase((db) => addBrand(db, name, aliases)));

admin
  .command("feedback-list")
  .description("print what users have sent, the oldest first")
  .action(() => withDatabase(listFeedback));

admin
  .command("backup-restored")
  .description("have every device send the edits that a restored backup lacks")
  .action(async () => {
    await withDatabase((db) => renewGeneration(db));
    console.log("Devices will send their copies at their next sync.");
  });

await admin.parseAsync().catch(exitWith);
