import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useWatch, type FieldValues, type UseControllerReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Image } from "@/api/generated/model";
import { FieldFrame } from "@/components/ui/form/Field";
import {
  useChoiceController,
  type ChoiceFieldProps,
} from "@/components/ui/form/useChoiceController";
import { Row } from "@/components/ui/Layout";
import { AddPhotoTile, PhotoPermissionNotice, PhotoTile } from "@/components/ui/PhotoTile";
import { usePhotoUpload } from "@/hooks/usePhotoUpload";

/** Register a photo field that blocks submission during an upload, which would lose the photo. */
function usePhotoController<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues>,
  maxUploadCount?: number,
): UseControllerReturn<TValues> & { upload: ReturnType<typeof usePhotoUpload> } {
  const { t } = useTranslation();
  const upload = usePhotoUpload(maxUploadCount);
  const rules = {
    required: props.isRequired && t("common.photos.required"),
    validate: { uploading: () => !upload.isUploading || t("common.photos.stillUploading") },
    ...props.rules,
  };
  const controller = useChoiceController({ ...props, rules });
  const { field, fieldState } = controller;
  const isErrorStale = fieldState.error?.type === "uploading" && !upload.isUploading;
  // Setting the same value runs the rules again.
  const revalidate = useEffectEvent(() => field.onChange(field.value));

  useEffect(() => {
    if (isErrorStale) {
      revalidate();
    }
  }, [isErrorStale]);

  return { ...controller, upload };
}

/** Up to `maxCount` uploaded photos in one row. The value is an `Image[]`. */
export function PhotosField<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues> & { maxCount: number },
): ReactElement {
  const images: Image[] = useWatch({ control: props.control, name: props.name });
  const { field, fieldState, upload } = usePhotoController(props, props.maxCount - images.length);
  // An upload ends after later renders, in which a photo may have been removed.
  const latestImages = useRef(images);
  useEffect(() => {
    latestImages.current = images;
  });

  function renderSlot(index: number): ReactElement | null {
    const image = images[index];
    if (image) {
      return (
        <PhotoTile
          image={image}
          position={index + 1}
          onRemove={() => field.onChange(images.filter((other) => other !== image))}
          style={styles.portrait}
        />
      );
    }
    return index === images.length ? (
      <AddPhotoTile
        upload={upload}
        onUploaded={(uploadedImage) => field.onChange([...latestImages.current, uploadedImage])}
        style={styles.portrait}
      />
    ) : null;
  }

  return (
    <FieldFrame
      {...props}
      counter={`${images.length}/${props.maxCount}`}
      errorMessage={fieldState.error?.message}
    >
      <Row gap="sm">
        {Array.from({ length: props.maxCount }, (_, index) => (
          <View key={index} style={styles.slot}>
            {renderSlot(index)}
          </View>
        ))}
      </Row>
      {upload.isPermissionDenied && <PhotoPermissionNotice />}
    </FieldFrame>
  );
}

/** One wide photo, such as a cover. The value is an `Image` or `null`. */
export function PhotoField<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues>,
): ReactElement {
  const { field, fieldState, upload } = usePhotoController(props);
  const image: Image | null = field.value;
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      {image ? (
        <PhotoTile
          image={image}
          position={1}
          size="full"
          onRemove={() => field.onChange(null)}
          style={styles.landscape}
        />
      ) : (
        <AddPhotoTile upload={upload} onUploaded={field.onChange} style={styles.landscape} />
      )}
      {upload.isPermissionDenied && <PhotoPermissionNotice />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  portrait: { aspectRatio: 4 / 5 },
  landscape: { aspectRatio: 16 / 9 },
});
