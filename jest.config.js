process.env.TZ = "Europe/Bucharest";

const PLATFORMS = ["ios", "android"];
const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "@formatjs",
  "react-error-boundary",
];

function createPlatformProject(platform, overrides) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "./tests/support/nativeMocks.ts"],
    modulePathIgnorePatterns: ["<rootDir>/(\\.cache|server/\\.venv|dev/package\\.json)"],
    moduleNameMapper: {
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    ...overrides,
  };
}

const screenProjects = PLATFORMS.map((platform) =>
  createPlatformProject(platform, {
    displayName: platform,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/(acceptance|build)/"],
    setupFilesAfterEnv: [
      "@testing-library/react-native/dont-cleanup-after-each",
      "./tests/support/setup.ts",
      "./tests/support/reactSetup.ts",
      "./tests/support/fakeServerSetup.ts",
    ],
  }),
);

const acceptanceProjects = PLATFORMS.map((platform) =>
  createPlatformProject(platform, {
    displayName: `acceptance-${platform}`,
    testMatch: ["<rootDir>/tests/acceptance/*.test.{ts,tsx}"],
    globalSetup: "./tests/acceptance/globalSetup.ts",
    globalTeardown: "./tests/acceptance/globalTeardown.ts",
    setupFilesAfterEnv: ["./tests/support/setup.ts", "./tests/acceptance/setup.ts"],
  }),
);

const buildProject = {
  displayName: "build",
  roots: ["<rootDir>/tests/build"],
  preset: "jest-expo/node",
};

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1.5GB",
  projects: [...screenProjects, ...acceptanceProjects, buildProject],
};
