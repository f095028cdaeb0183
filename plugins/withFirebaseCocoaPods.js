const { CodeGenerator, withPodfile } = require("expo/config-plugins");

/**
 * Take the Firebase SDK from CocoaPods, which static frameworks require. The `disableSPM` option of
 * @react-native-firebase/app does the same, but its plugin fails without configuration files.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withFirebaseCocoaPods(config) {
  return withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "firebase-cocoapods",
      src: modConfig.modResults.contents,
      newSrc: "$RNFirebaseDisableSPM = true",
      anchor: /prepare_react_native_project!/,
      offset: 1,
      comment: "#",
    }).contents;
    return modConfig;
  });
};
