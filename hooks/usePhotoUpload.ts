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

interface PhotoUpload {
  /** Resolve with the uploaded image, or with null after a cancellation, denial or failure. */
  pickAndUpload: () => Promise<Image | null>;
  /** Upload the photo whose upload failed, without picking it again. */
  retryUpload: () => Promise<Image | null>;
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

/** Pick a photo from the library, resize it and upload it. A failure shows the toast. */
export function usePhotoUpload(): PhotoUpload {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { createUploadPart } = useServices();
  const [progress, setProgress] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const upload = useMutation({
    mutationFn: async (uri: string) => {
      setProgress(0);
      const file = await createUploadPart(await resizePhoto(uri));
      return uploadWithProgress(file, setProgress);
    },
  });

  async function uploadPhoto(uri: string | undefined): Promise<Image | null> {
    return uri ? upload.mutateAsync(uri).catch(() => null) : null;
  }

  async function pickAndUpload(): Promise<Image | null> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setIsPermissionDenied(!granted);
    if (!granted) return null;
    // The picker rejects a photo that it cannot download from the phone's cloud library.
    const result = await launchImageLibraryAsync({ mediaTypes: "images" }).catch(() => null);
    if (!result) showToast(t("common.photos.unavailable"), "error");
    return uploadPhoto(result?.assets?.[0]?.uri);
  }

  return {
    pickAndUpload,
    retryUpload: () => uploadPhoto(upload.variables),
    previewUri: upload.isPending || upload.isError ? upload.variables : null,
    isUploading: upload.isPending,
    hasFailed: upload.isError,
    progress,
    isPermissionDenied,
  };
}
