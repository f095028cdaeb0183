import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import getPort from "get-port";

const POLL_INTERVAL_MS = 200;

/**
 * Start the server's test entry on a free port, with an empty database whose name is unique to
 * `suiteName` and this checkout. Sets TEST_API_URL and returns the function that stops it.
 */
export async function startTestServer(suiteName: string): Promise<() => void> {
  const port = await getPort();
  const checkoutId = createHash("sha1").update(process.cwd()).digest("hex").slice(0, 8);
  const server = spawn(
    "poetry",
    ["-P", "server", "run", "python", "-m", "dev.server.test_entry"].concat(
      ["--port", String(port)],
      ["--database", `serata_${suiteName}_${checkoutId}_test`],
    ),
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  const stopServer = () => {
    // A second SIGTERM would interrupt the removal of the server's uploads.
    if (!server.killed) server.kill();
  };
  process.once("exit", stopServer);

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null) {
      throw new Error(`dev.server.test_entry exited with code=${server.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  process.env.TEST_API_URL = url;
  return stopServer;
}
