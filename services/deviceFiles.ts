import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { TextFile } from "@/services/Services";

/** Write `content` to the cache directory and open the system's share sheet on it. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function createUploadPart(uri: string): Promise<Blob> {
  // React Native's FormData streams a file from this descriptor, where a browser takes a Blob.
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
}
