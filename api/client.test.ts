import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { httpClient, resolveImageUrl } from "@/api/client";
import { logIn } from "@/api/generated/auth/auth";
import { listCities } from "@/api/generated/cities/cities";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { server } from "@/tests/support/fakeServer";
import { storeFakeSession } from "@/tests/support/fakeSession";

it("gives a request 15 seconds and reports a timeout as unreachable", async () => {
  const adapter = jest.fn((config: InternalAxiosRequestConfig) =>
    Promise.reject(new AxiosError("timeout", AxiosError.ECONNABORTED, config)),
  );
  await expect(listCities({ adapter })).rejects.toMatchObject({ code: "unreachable" });
  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

it("reports a 4xx without an API body as a server failure", async () => {
  server.setFailure(listCities, { status: 404 });
  await expect(listCities()).rejects.toMatchObject({ code: "server_failure", status: 404 });
});

it("keeps the token and the request body out of the error", async () => {
  await storeFakeSession(buildUser());
  server.setFailure(logIn);
  const error = await logIn({ email: "ana@example.com", password: "secret" }).catch(
    (reason) => reason,
  );
  expect(JSON.stringify({ ...error, message: error.message })).not.toMatch(/token-|secret|ana@/);
});

it("resolves an image URL under an API address that has a path", () => {
  httpClient.defaults.baseURL = "https://example.com/api";
  expect(resolveImageUrl("/uploads/a.jpg")).toBe("https://example.com/api/uploads/a.jpg");
});
