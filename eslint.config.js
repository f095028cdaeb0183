const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["api/generated", "server", "android", "ios", "**/dist", "**/.expo", ".cache"]),
  expoConfig,
  prettierConfig,
  {
    // tsc resolves every import; these rules would parse each dependency again.
    rules: { "import/namespace": "off", "import/no-unresolved": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      // React Navigation takes its global types from an empty interface with one supertype.
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "dev/**", "scripts/**"],
    rules: {
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        {
          paths: [
            { name: "@expo/vector-icons", message: "Import @expo/vector-icons/Ionicons." },
            {
              name: "date-fns",
              allowTypeImports: true,
              message: "Import date-fns/<function>: the package root bundles every function.",
            },
            { name: "react-native", importNames: ["Alert"], message: "Use a sheet or a toast." },
          ],
          patterns: [
            { regex: "^(@|[./]+)/(dev|tests|e2e)/", message: "App code must not import dev code." },
          ],
        },
      ],
    },
  },
]);
