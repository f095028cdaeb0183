import { useMutation } from "@tanstack/react-query";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Image } from "@/api/generated/model";
import { uploadWithProgress } from "@/api/uploadWithProgress";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";

const MAX_DIMENSION_PX = 2048;
const JPEG_QUALITY = 0.8;

/** The next photo is uploaded once the returned promise resolves, and none if it rejects. */
export type UploadHandler = (image: Image) => unknown;

interface PhotoUpload {
  /** Upload the picked photos in order, and stop at the first failure. */
  pickAndUpload: (onUploaded: UploadHandler) => Promise<void>;
  /** Continue from the photo whose upload failed, without picking it again. */
  retryUpload: (onUploaded: UploadHandler) => Promise<void>;
  /** The local URI of the photo that is uploading or has failed. */
  previewUri: string | null;
  isUploading: boolean;
  hasFailed: boolean;
  /** From 0 to 1. */
  progress: number;
  isPermissionDenied: boolean;
}

async function resizePhoto(uri: string): Promise<string> {
  const bounds = { maxWidth: MAX_DIMENSION_PX, maxHeight: MAX_DIMENSION_PX };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a native bitmap of up to 16 MB until the garbage collector runs.
  context.release();
  image.release();
  return file.uri;
}

/** Pick up to `maxCount` photos from the library, resize and upload them. A failure shows the toast. */
export function usePhotoUpload(maxCount = 1): PhotoUpload {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { createUploadPart } = useServices();
  const [progress, setProgress] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [remainingUris, setRemainingUris] = useState<string[]>([]);
  const upload = useMutation({
    mutationFn: async (uri: string) => {
      setProgress(0);
      const file = await createUploadPart(await resizePhoto(uri));
      return uploadWithProgress(file, setProgress);
    },
  });

  async function uploadPhotos(uris: string[], onUploaded: UploadHandler): Promise<void> {
    for (const [index, uri] of uris.entries()) {
      setRemainingUris(uris.slice(index));
      try {
        await onUploaded(await upload.mutateAsync(uri));
      } catch {
        // The failed mutation shows its own toast.
        return;
      }
    }
  }

  async function pickAndUpload(onUploaded: UploadHandler): Promise<void> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setIsPermissionDenied(!granted);
    if (!granted) return;
    // The picker rejects a photo that it cannot download from the phone's cloud library.
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }).catch(() => null);
    if (!result) showToast(t("common.photos.unavailable"), "error");
    // Android's fallback picker ignores `selectionLimit`.
    const assets = result?.assets?.slice(0, maxCount) ?? [];
    await uploadPhotos(
      assets.map(({ uri }) => uri),
      onUploaded,
    );
  }

  return {
    pickAndUpload,
    retryUpload: (onUploaded) => uploadPhotos(remainingUris.slice(0, maxCount), onUploaded),
    previewUri: upload.isPending || upload.isError ? upload.variables : null,
    isUploading: upload.isPending,
    hasFailed: upload.isError,
    progress,
    isPermissionDenied,
  };
}
