import { exitWith } from "@studshelf/api/log";
import { IN_BROWSER, runDev } from "./session";

await runDev("real", IN_BROWSER).catch(exitWith);
