import { exitWith } from "@studshelf/api/log";
import { IN_BROWSER, runDev } from "./session";

await runDev("fake", IN_BROWSER).catch(exitWith);
