import type { AxiosError } from "axios";

import type { ErrorCode, ErrorResponse } from "@/api/generated/model";

/**
 * Failures that carry no refusal from the API: the device has no connection, the request got no
 * response in time, or the response was a 5xx or came from a proxy.
 */
type TransportErrorCode = "offline" | "unreachable" | "server_failure";

const STATE_REFUSAL_STATUSES = new Set<number | undefined>([403, 404, 409, 422]);

/**
 * The error of every failed request. It holds no header or request body, so it is safe in a crash
 * report.
 */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ErrorCode | TransportErrorCode,
    readonly status?: number,
    readonly params: ErrorResponse["params"] = {},
    readonly fieldErrors: ErrorResponse["fieldErrors"] = [],
  ) {
    super(`Request failed with code=${code}, status=${status ?? "none"}`);
  }

  /** Whether the same request may succeed later without any change. */
  get isTransient(): boolean {
    return ["offline", "unreachable", "server_failure"].includes(this.code);
  }

  /** Whether the API refused the action itself, which the screen offered on outdated data. */
  get isStateRefusal(): boolean {
    const isRefusal = !this.isTransient && STATE_REFUSAL_STATUSES.has(this.status);
    return isRefusal && this.fieldErrors.length === 0;
  }
}

export function toApiError({ response }: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!response) return new ApiError("unreachable");
  const { status, data } = response;
  if (status >= 500 || !data?.code) return new ApiError("server_failure", status);
  return new ApiError(data.code, status, data.params, data.fieldErrors);
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}
