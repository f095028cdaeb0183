import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";

import axios from "axios";
import serveFiles from "serve-handler";

import { startTestServer } from "@/tests/support/testServer";

async function exportWebApp() {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", "dist"],
    { cwd: "dev", env: { ...process.env, EXPO_OFFLINE: "1", FORCE_COLOR: "0" } },
  );
}

async function startSeededServer() {
  const stopServer = await startTestServer("e2e");
  await axios.post(`${process.env.TEST_API_URL}/test/seed`);
  return stopServer;
}

/** Serve the web export of the dev entry and a seeded API. Returns the teardown. */
export default async function startServers() {
  const [stopApiServer] = await Promise.all([startSeededServer(), exportWebApp()]);
  const webServer = createServer((request, response) =>
    serveFiles(request, response, { public: "dev/dist" }),
  ).listen(0, "127.0.0.1");
  await once(webServer, "listening");
  process.env.TEST_APP_URL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;

  return () => {
    webServer.close();
    stopApiServer();
  };
}
