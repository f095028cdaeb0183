import type { ExpoConfig } from "expo/config";

import productionConfig from "../app.config.ts";

const config: ExpoConfig = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  scheme: productionConfig.scheme,
  version: productionConfig.version,
  orientation: productionConfig.orientation,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  icon: "../assets/icon.png",
  platforms: ["ios", "android", "web"],
  extra: { apiPort: process.env.API_PORT },
};

export default config;
