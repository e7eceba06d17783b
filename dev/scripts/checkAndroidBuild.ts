/** Checks all of the production Android build that needs no Android SDK: the bundle, the manifest and autolinking. */
import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { z } from "zod";
import { HOST_PACKAGE_NAME, HOST_PREMIUM_PACKAGE_NAME } from "../../src/Model/Format/hostLayout";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: "production",
  WATCHROLL_FEED_URL: "https://example.org/feed.json",
  WATCHROLL_SITE_URL: "https://example.org",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
};

/** What `expo prebuild` reads. It runs on a copy, because it writes android/ and rewrites package.json. */
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src"];

const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "READ_EXTERNAL_STORAGE up to API 29",
  "WRITE_EXTERNAL_STORAGE up to API 29",
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z.array(z.object({ sourceDir: z.string(), modules: z.array(z.object({ classifier: z.string() })) })),
    }),
  ),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

type Manifest = AndroidConfig.Manifest.AndroidManifest;

function runNpx(commandArguments: string[], cwd: string = PROJECT_DIRECTORY): string {
  return execFileSync("npx", ["--no", "--", ...commandArguments], {
    cwd,
    env: ENVIRONMENT,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}

function checkBundle(outputDirectory: string): void {
  runNpx(["expo", "export", "--platform", "android", "--source-maps", "--output-dir", outputDirectory]);
  const sources = fs
    .readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".map"))
    .map((filePath) => fs.readFileSync(path.join(outputDirectory, filePath), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);

  // These also show that the paths are relative to the project, which the next assertion relies on.
  for (const source of ["/src/Device/createDeviceServices.ts", "/node_modules/jszip/lib/reader/ArrayReader.js"]) {
    assert(sources.includes(source), `The source map lacks ${source}`);
  }
  const developmentSources = sources.filter((source) => /^\/(dev|test)\/|^\/(src|modules)\/.*\.test\./.test(source));
  assert.deepEqual(developmentSources, [], "The production bundle holds development code");
  console.log(`Bundle: ${sources.length} sources, none from dev/ or test/`);
}

/** Resolves to the manifests of the autolinked libraries. */
async function checkAutolinking(): Promise<Manifest[]> {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runNpx(["expo-modules-autolinking", command, "--platform", "android", "--json"]));
  const expoProjects = expoModulesSchema.parse(runAutolinking("resolve")).modules.flatMap(({ projects }) => projects);
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking("react-native-config"));

  const moduleClasses = expoProjects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
  for (const className of ["app.watchroll.files.FilesModule", "app.watchroll.files.FileIntentsModule"]) {
    assert(moduleClasses.includes(className), `${className} is not autolinked`);
  }
  for (const packageName of ["react-native-share", "react-native-tcp-socket"]) {
    assert(packageName in dependencies, `${packageName} is not autolinked`);
  }
  console.log(`Autolinking: ${moduleClasses.length} Expo modules, the local ones included`);

  const manifestPaths = [...expoProjects, ...Object.values(dependencies).map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function generateManifest(copyDirectory: string): Promise<Manifest> {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(copyDirectory, "node_modules"));
  runNpx(["expo", "prebuild", "--platform", "android", "--no-install"], copyDirectory);
  const manifestPath = path.join(copyDirectory, "android/app/src/main/AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** The permissions after a merge in which a later manifest overrides an earlier one. */
function mergePermissions(manifests: Manifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const attributesByName = new Map<string, Record<string, string | undefined>>(
    declarations.map(({ $ }) => [$["android:name"].replace("android.permission.", ""), $]),
  );
  return [...attributesByName]
    .filter(([, attributes]) => attributes["tools:node"] !== "remove")
    .map(([name, { "android:maxSdkVersion": apiLevel }]) => (apiLevel ? `${name} up to API ${apiLevel}` : name))
    .sort();
}

function checkManifest(appManifest: Manifest, libraryManifests: Manifest[]): void {
  assert.deepEqual(mergePermissions([...libraryManifests, appManifest]), EXPECTED_PERMISSIONS);

  const queriedPackages = appManifest.manifest.queries.flatMap((queries) => queries.package ?? []);
  assert.deepEqual(
    queriedPackages.map(({ $ }) => $["android:name"]),
    [HOST_PACKAGE_NAME, HOST_PREMIUM_PACKAGE_NAME],
  );

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  assert.equal(application["android:allowBackup"], "false");
  assert.equal(application["android:dataExtractionRules"], "@xml/secure_store_data_extraction_rules");
  assert.equal(application["android:requestLegacyExternalStorage"], "true");

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(appManifest);
  assert.equal(activity.$["android:screenOrientation"], "unspecified");
  const acceptedData = (activity["intent-filter"] ?? [])
    .filter(({ action }) => action?.some(({ $ }) => $["android:name"] === "android.intent.action.VIEW"))
    .flatMap(({ data = [] }) => data.map(({ $ }) => `${$["android:scheme"]} ${$["android:mimeType"]}`));
  assert.deepEqual(acceptedData, [
    "content application/octet-stream",
    "content application/zip",
    "content application/x-zip-compressed",
  ]);
  console.log(`Manifest: queries, intent filters and the permissions ${EXPECTED_PERMISSIONS.join(", ")}`);
}

async function checkAndroidBuild(): Promise<void> {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "watchroll-android-"));
  try {
    const libraryManifests = await checkAutolinking();
    checkManifest(await generateManifest(path.join(temporaryDirectory, "project")), libraryManifests);
    checkBundle(path.join(temporaryDirectory, "export"));
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

checkAndroidBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
