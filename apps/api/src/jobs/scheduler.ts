import PgBoss from "pg-boss";
import type { Logger } from "../log";

interface Job {
  cron: string;
  run(): Promise<void>;
}

export interface Scheduler<Name extends string> {
  runSoon(name: Name): Promise<void>;
  stop(): Promise<void>;
}

/** Runs each job on its schedule, in one of the processes that share the database. */
export async function startScheduler<Name extends string>(
  connectionString: string,
  log: Logger,
  jobs: Record<Name, Job>,
): Promise<Scheduler<Name>> {
  const boss = new PgBoss({ connectionString, max: 2 });
  boss.on("error", (error) => log.error({ error }, "The job queue failed"));
  await boss.start();

  for (const [name, { cron, run }] of Object.entries<Job>(jobs)) {
    await boss.createQueue(name, { name, policy: "short", retryLimit: 0 });
    await boss.schedule(name, cron);
    // An error is logged and not thrown, since the queue would store it with the ids that it quotes.
    await boss.work(name, () =>
      run().catch((error) => log.error({ error, job: name }, "A job failed until its next run")),
    );
  }

  return {
    async runSoon(name) {
      await boss.send(name, {});
    },
    stop: () => boss.stop({ timeout: 5000 }),
  };
}
