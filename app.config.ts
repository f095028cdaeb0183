import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.serata.mobile";
const BRAND_COLOR = "#1A3C34";

const config: ExpoConfig = {
  name: "Serata",
  slug: "serata",
  scheme: "serata",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
  },
};

export default config;
