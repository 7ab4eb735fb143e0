import { createLog, exitWith } from "./log";
import { startServer } from "./server";
import { readSettings, serverSettingsSchema } from "./settings";

try {
  const settings = readSettings(serverSettingsSchema, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer(settings, log);
  log.info({ url: server.url }, "Listening");

  let closing: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0), exitWith);
    });
  }
} catch (error) {
  exitWith(error);
}
