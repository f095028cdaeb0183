import { onlineManager } from "@tanstack/react-query";
import { type AxiosRequestConfig, create, HttpStatusCode, isAxiosError, isCancel } from "axios";

import { ApiError, toApiError } from "@/api/ApiError";
import { clearSession, getSession } from "@/api/sessionStore";

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Flask reads a list from repeated keys: `type=spa&type=dining`.
  paramsSerializer: { indexes: null },
});

/** Return the absolute form of `url`, which the API gives relative to its own address. */
export function resolveImageUrl(url: string): string {
  return httpClient.getUri({ url });
}

/**
 * Send one request of the generated client with the session's token. Rejects with `ApiError`.
 * A write is refused while the device is offline, and a 401 ends the session.
 */
export async function sendRequest<TData>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<TData> {
  if (request.method !== "GET" && !onlineManager.isOnline()) throw new ApiError("offline");

  const token = getSession()?.token;
  try {
    const response = await httpClient.request<TData>({
      ...request,
      ...overrides,
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...request.headers,
        ...overrides?.headers,
      },
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    // A late 401 for a replaced token says nothing about the current session.
    const isCurrentToken = token !== undefined && token === getSession()?.token;
    if (error.status === HttpStatusCode.Unauthorized && isCurrentToken) await clearSession();
    throw toApiError(error);
  }
}

/** Orval types the errors of the generated hooks with this export. */
export type ErrorType<TBody> = TBody extends unknown ? ApiError : never;
