import { networkInterfaces } from "node:os";
import { exitWith } from "@studshelf/api/log";
import { renderUnicodeCompact } from "uqr";
import { API_PORT, APP_PORT } from "../ports";
import { runDev } from "./session";

const host =
  process.env.HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address ||
  exitWith(new Error("This computer is on no network. Join the phone's Wi-Fi, or set HOST."));

const link = `exp://${host}:${APP_PORT}`;

await runDev("real", {
  host,
  // The stand-in for Apple and Google listens on loopback, which a phone cannot reach.
  settings: { APPLE_CLIENT_ID: "", GOOGLE_CLIENT_ID: "" },
  expo: {
    project: "phone",
    args: ["start", "--lan", "--port", String(APP_PORT)],
    env: { API_URL: `http://${host}:${API_PORT}`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  },
  howToOpen: [renderUnicodeCompact(link), `App    ${link}, in Expo Go for SDK 57`],
}).catch(exitWith);
