import { spawnSync } from "node:child_process";
import path from "node:path";

import { createWorkspace, runTool } from "@/tests/build/workspace";

const workspace = createWorkspace([
  "package.json",
  "tsconfig.json",
  "orval.config.ts",
  "api/client.ts",
  "api/useScreenQueryOptions.ts",
  "server/openapi.json",
]);

it("matches server/openapi.json (npm run generate:api updates it)", () => {
  runTool(["orval"], { cwd: workspace });

  const diff = spawnSync("diff", ["-rq", "api/generated", path.join(workspace, "api/generated")], {
    encoding: "utf8",
  });

  expect(diff).toMatchObject({ status: 0, stdout: "" });
});
