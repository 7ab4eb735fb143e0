import { createLog, exitWith } from "./log";
import { startServer } from "./server";
import { readSettings, serverSettingsSchema } from "./settings";

try {
  const settings = readSettings(serverSettingsSchema, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer(settings, log);
  log.info({ url: server.url }, "Listening");

  await new Promise((stop) => process.on("SIGTERM", stop).on("SIGINT", stop));
  await server.close();
  process.exit(0);
} catch (error) {
  exitWith(error);
}
