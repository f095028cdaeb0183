import { globSync, readFileSync } from "node:fs";

import { runTool } from "@/tests/build/workspace";

const OUTPUT_DIRECTORY = ".cache/production-bundles";
// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

function listBundledFiles(platform: string): string[] {
  const [sourceMapPath = ""] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`);
  return JSON.parse(readFileSync(sourceMapPath, "utf8")).sources;
}

beforeAll(() => {
  const options = ["--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  runTool(["expo", "export", ...options, ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"])], {
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com" },
  });
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  it("contains the production services", () => {
    expect(listBundledFiles(platform)).toContain("/services/crashlyticsReporter.ts");
  });

  it("contains nothing from dev/ or the tests", () => {
    const files = listBundledFiles(platform);
    expect(files.filter((file) => /^\/(dev|tests|e2e|server)\//.test(file))).toEqual([]);
  });
});
