import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import { createWorkspace, runTool } from "@/tests/build/workspace";

/** Generate the native projects from Expo's template before the current suite. Compiles nothing. */
function setUpPrebuild(firebaseFiles: Record<string, string> = {}) {
  const workspace = createWorkspace(["package.json", "app.config.ts", "plugins", "assets"]);
  beforeAll(() => {
    const env = Object.fromEntries(Object.keys(firebaseFiles).map((name) => [name, `./${name}`]));
    for (const [name, content] of Object.entries(firebaseFiles)) {
      writeFileSync(path.join(workspace, name), content);
    }
    runTool(["expo", "prebuild", "--no-install"], { cwd: workspace, env });
  });
  return {
    workspace,
    readFile: (file: string) => readFileSync(path.join(workspace, file), "utf8"),
  };
}

describe("without Firebase configuration files", () => {
  const { workspace, readFile } = setUpPrebuild();

  async function readAndroidManifest() {
    const manifestPath = path.join(workspace, "android/app/src/main/AndroidManifest.xml");
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  }

  async function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
    return ((await readAndroidManifest())["uses-permission"] ?? [])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("asks Android for the network, haptics and the photo library only", async () => {
    expect(await listAndroidPermissions({ isBlocked: false })).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("blocks the Android permissions that libraries would add", async () => {
    expect(await listAndroidPermissions({ isBlocked: true })).toEqual([
      "CAMERA",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  it("turns Android backup off", async () => {
    expect((await readAndroidManifest()).application?.[0]?.$["android:allowBackup"]).toBe("false");
  });

  it("has iOS purpose strings for photos and the development client only", () => {
    const keys = Object.keys(plist.parse(readFile("ios/Serata/Info.plist")));
    expect(keys.filter((key) => key.endsWith("UsageDescription")).sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("translates the photo purpose string into Romanian", () => {
    expect(readFile("ios/Serata/Supporting/ro.lproj/InfoPlist.strings")).toMatch(
      /NSPhotoLibraryUsageDescription"? = "Serata folosește/,
    );
  });

  it("declares required-reason APIs, collected data and no tracking in the privacy manifest", () => {
    expect(plist.parse(readFile("ios/Serata/PrivacyInfo.xcprivacy"))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        }),
      ]),
      NSPrivacyCollectedDataTypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeCrashData",
        }),
      ]),
    });
  });

  it("takes Firebase from CocoaPods", () => {
    expect(readFile("ios/Podfile")).toContain("$RNFirebaseDisableSPM = true");
  });

  it("does not start Firebase on iOS", () => {
    expect(readFile("ios/Serata/AppDelegate.swift")).not.toContain("Firebase");
  });
});

describe("with Firebase configuration files", () => {
  const { readFile } = setUpPrebuild({
    GOOGLE_SERVICES_JSON: "{}",
    GOOGLE_SERVICES_PLIST: plist.build({ GOOGLE_APP_ID: "1:1:ios:1" }),
  });

  it("starts Firebase once at launch on iOS", () => {
    const appDelegate = readFile("ios/Serata/AppDelegate.swift");
    expect(appDelegate.match(/import FirebaseCore|FirebaseApp\.configure\(\)/g)).toEqual([
      "import FirebaseCore",
      "FirebaseApp.configure()",
    ]);
  });

  it("applies the Crashlytics Gradle plugin", () => {
    expect(readFile("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  });
});
