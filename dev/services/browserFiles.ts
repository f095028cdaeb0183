import type { TextFile } from "@/services/Services";

/** Replace the share sheet with a download. */
export async function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function readUploadPart(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
