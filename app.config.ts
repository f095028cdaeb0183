import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.serata.mobile";
const BRAND_COLOR = "#1A3C34";

const PHOTO_PURPOSES = {
  en: "Serata uses the photos you choose for your profile, covers, posts and Story screenshots.",
  ro: "Serata folosește fotografiile alese de tine pentru profil, coperte, postări și capturi din Story-uri.",
};

// The reasons that React Native and the Expo modules declare in their own manifests.
const ACCESSED_API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
};

const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  "PhotosorVideos",
  "OtherUserContent",
  "CustomerSupport",
  "CrashData",
];

const firebaseIosFile = process.env.GOOGLE_SERVICES_PLIST;
const firebaseAndroidFile = process.env.GOOGLE_SERVICES_JSON;

// These plugins fail without configuration files. A build without them sends no crash reports.
const firebasePlugins =
  firebaseIosFile || firebaseAndroidFile
    ? [
        "@react-native-firebase/app",
        "@react-native-firebase/crashlytics",
        "./plugins/withFirebaseConfigure",
      ]
    : [];

const config: ExpoConfig = {
  name: "Serata",
  slug: "serata",
  scheme: "serata",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { ro: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PURPOSES.ro } } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseIosFile,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseAndroidFile,
    // A backup would copy the session token and the cache off the device.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      { photosPermission: PHOTO_PURPOSES.en, cameraPermission: false, microphonePermission: false },
    ],
    ["expo-localization", { supportedLocales: Object.keys(PHOTO_PURPOSES) }],
    [
      "expo-build-properties",
      { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
    ],
    "@react-native-community/datetimepicker",
    "./plugins/withFirebaseCocoaPods",
    ...firebasePlugins,
  ],
};

export default config;
