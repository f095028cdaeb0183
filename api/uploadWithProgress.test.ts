import { CanceledError, type AxiosProgressEvent, type InternalAxiosRequestConfig } from "axios";

import { httpClient } from "@/api/client";
import { uploadWithProgress } from "@/api/uploadWithProgress";

/** Start an upload that never gets a response, and return its request. */
async function startUpload() {
  const { promise, resolve } = Promise.withResolvers<InternalAxiosRequestConfig>();
  httpClient.defaults.adapter = (config) => {
    resolve(config);
    return new Promise((_, reject) =>
      config.signal?.addEventListener?.("abort", () => reject(new CanceledError())),
    );
  };
  const result = uploadWithProgress(new Blob(), jest.fn()).catch((error: unknown) => error);
  return { request: await promise, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("continues past the request timeout while it makes progress", async () => {
  const { request } = await startUpload();

  for (const progress of [0.25, 0.5, 0.75]) {
    jest.advanceTimersByTime(14_000);
    request.onUploadProgress?.({ progress } as AxiosProgressEvent);
  }

  expect(request.timeout).toBe(0);
  expect(request.signal?.aborted).toBe(false);
});

it("fails after 15 seconds without progress", async () => {
  const { result } = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(await result).toBeInstanceOf(CanceledError);
});
