/** Validate the API address of a production build. Throws unless `value` is an HTTPS URL. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim().replace(/\/+$/, "") ?? "";
  if (!/^https:\/\/\S+$/i.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${value ?? ""}"`);
  }
  return url;
}
