/** Checks what `expo prebuild` would write into the native projects. */
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { SIGN_IN_RETURN_LINK } from "@studshelf/core";
import { palette } from "@studshelf/design";

function expo(tool, args, API_URL = "https://api.example.com/") {
  const quiet = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${tool}`), ...args, "--json"],
    {
      env: { ...process.env, ...quiet, API_URL },
      stdio: "pipe",
    },
  );
  return JSON.parse(output);
}

const config = expo("cli", ["config", "--type=introspect"]);
const { ios, android } = config._internal.modResults;
const expoModules = expo("autolinking", ["resolve", "--platform=android"]);

const gradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name)?.value;

/** What Gradle merges in from the manifests of the linked libraries. */
function librariesPermissions() {
  const { dependencies } = expo("autolinking", ["react-native-config", "--platform=android"]);
  return [
    ...expoModules.modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test.each(["", "api.example.com"])("a build with API_URL=%j fails, and says what to set", (url) => {
  expect(() => expo("cli", ["config"], url)).toThrow("Set API_URL to your Studshelf server");
});

test("the app learns the API's address", () => {
  expect(config.extra.apiUrl).toBe("https://api.example.com");
});

test("iOS asks for the camera and photos alone, in our own words", () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Studshelf uses the camera/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Studshelf opens only the photos/),
  });
  expect(ios.entitlements).toEqual({});
});

test("Android holds no permission that the app does not use", () => {
  const listed = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const held = new Set(librariesPermissions());
  for (const { "android:name": name, "tools:node": rule } of listed) {
    if (rule === "remove") held.delete(name);
    else held.add(name);
  }
  expect([...held].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("no barcode scanner is built in", () => {
  expect(ios.podfileProperties["expo.camera.barcode-scanner-enabled"]).toBe("false");
  expect(gradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
  expect(expoModules.configuration.buildFromSource).toContain("expo-camera");
});

test("Android's storage is raised from its 6 MB", () => {
  expect(gradleProperty("AsyncStorage_db_size_in_MB")).toBe("512");
});

test("both systems know the app's id, and open its links", () => {
  const [scheme] = SIGN_IN_RETURN_LINK.split(":");
  const [activity] = android.manifest.manifest.application[0].activity;
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "app.studshelf",
    "app.studshelf",
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(activity["intent-filter"].flatMap(({ data }) => data)).toContainEqual({
    $: { "android:scheme": scheme },
  });
});

test("the icons and the splash screen are there, in the app's colours", () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(pictures.filter(existsSync)).toEqual(pictures);
  expect([splash.backgroundColor, config.primaryColor]).toEqual([palette.canvas, palette.accent]);
});
