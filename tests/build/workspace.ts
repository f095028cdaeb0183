import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Return a temporary directory with copies of `paths`, which is removed after the current suite. */
export function createWorkspace(paths: string[] = []) {
  const directory = mkdtempSync(path.join(tmpdir(), "serata-"));
  beforeAll(() => {
    paths.forEach((item) => cpSync(item, path.join(directory, item), { recursive: true }));
    symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));
  });
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Run a package's executable outside Jest's environment. Throws with its output if it fails. */
export function runTool(command: string[], { cwd = ".", env = {} } = {}) {
  execFileSync("npx", command, {
    cwd,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", ...env },
    stdio: "pipe",
  });
}
