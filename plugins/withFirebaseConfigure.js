const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/**
 * Call `FirebaseApp.configure()` at launch. The plugin of @react-native-firebase/app 26.4 finds no
 * anchor in the scene-based AppDelegate.swift, and adds only the import.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withFirebaseConfigure(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "firebase-configure",
      src: modConfig.modResults.contents,
      newSrc: "    FirebaseApp.configure()",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
