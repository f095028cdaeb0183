import type { ParseKeys } from "i18next";

import { ApiError, isTransientError } from "@/api/ApiError";
import i18n from "@/locales/i18n";

const displayedErrors = new WeakSet<Error>();

/** Translate the code of a refusal or of one of its `fieldErrors`. */
export function getCodeText({ code, params }: Pick<ApiError, "params"> & { code: string }): string {
  // A newer server may send a code that this version of the app has no text for.
  const keys = [`errors.${code}`, "errors.server_failure"] as ParseKeys[];
  return i18n.t(keys, { ...params });
}

/** Return the user's text for a failed read. */
export function getErrorText(error: unknown): string {
  return error instanceof ApiError
    ? getCodeText(error.fieldErrors[0] ?? error)
    : i18n.t("errors.server_failure");
}

/** Return the user's text for a failed write. */
export function getWriteErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("platform.saveFailed");
  if (error.code === "offline") return i18n.t("errors.offline");
  return isTransientError(error) ? i18n.t("platform.saveFailed") : getCodeText(error);
}

/** Suppress the toast for a failed write, because the screen shows `error` itself. */
export function markErrorAsDisplayed(error: Error): void {
  displayedErrors.add(error);
}

export function isErrorDisplayed(error: Error): boolean {
  return displayedErrors.has(error);
}
