import { REQUEST_TIMEOUT_MS } from "@/api/client";
import type { Image } from "@/api/generated/model";
import { uploadImage } from "@/api/generated/uploads/uploads";

/**
 * Upload `file` and report its progress from 0 to 1. The timeout restarts at each progress event,
 * so a slow connection can finish and a stalled one is aborted.
 */
export async function uploadWithProgress(
  file: Blob,
  onProgress: (progress: number) => void,
): Promise<Image> {
  const controller = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await uploadImage(
      { file },
      {
        timeout: 0,
        onUploadProgress: (event) => {
          restartTimeout();
          onProgress(event.progress ?? 0);
        },
      },
      controller.signal,
    );
  } finally {
    clearTimeout(timeoutId);
  }
}
