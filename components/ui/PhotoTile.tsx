import { Image as LocalImage } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Image } from "@/api/generated/model";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import type { UploadHandler, usePhotoUpload } from "@/hooks/usePhotoUpload";
import { createThemedStyles } from "@/hooks/useTheme";

interface PhotoTileProps {
  image: Image;
  /** Counts from 1, for the accessible names. */
  position: number;
  size?: "full" | "thumbnail";
  onOpen?: () => void;
  onRemove?: () => void;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({
  image,
  position,
  size = "thumbnail",
  onOpen,
  onRemove,
  style,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RemoteImage image={image} size={size} style={[styles.tile, style]}>
      {onOpen && (
        <Touchable
          aria-label={t("common.photos.open", { position })}
          onPress={onOpen}
          style={StyleSheet.absoluteFill}
        />
      )}
      {onRemove && (
        <Touchable
          aria-label={t("common.photos.remove", { position })}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.removeDisc}>
            <Icon name="close" size={18} color="onOverlay" />
          </View>
        </Touchable>
      )}
    </RemoteImage>
  );
}

interface AddPhotoTileProps {
  upload: ReturnType<typeof usePhotoUpload>;
  onUploaded: UploadHandler;
  label?: string;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** A dashed tile that picks photos, shows their progress, and offers a retry after a failure. */
export function AddPhotoTile({
  upload,
  onUploaded,
  label,
  style,
}: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const addLabel = label ?? t("common.photos.add");

  if (!upload.previewUri) {
    return (
      <Touchable
        aria-label={addLabel}
        onPress={() => void upload.pickAndUpload(onUploaded)}
        style={[styles.tile, styles.dashed, style]}
      >
        <Icon name="add" size={26} color="textSecondary" />
        <Text variant="metadata" align="center">
          {addLabel}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={[styles.tile, style]}>
      <LocalImage
        source={{ uri: upload.previewUri }}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>
        {upload.hasFailed ? (
          <View style={styles.failureActions}>
            <IconButton
              icon="refresh"
              variant="overlay"
              label={t("common.photos.retry")}
              onPress={() => void upload.retryUpload(onUploaded)}
            />
            <IconButton
              icon="images"
              variant="overlay"
              label={t("common.photos.change")}
              onPress={() => void upload.pickAndUpload(onUploaded)}
            />
          </View>
        ) : (
          <ProgressBar
            progress={upload.progress}
            accessibilityLabel={t("common.photos.uploading")}
            isOnBrand
          />
        )}
      </View>
    </View>
  );
}

export function PhotoPermissionNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="images"
      title={t("common.photos.permissionTitle")}
      message={t("common.photos.permissionMessage")}
      action={{
        label: t("common.photos.openSettings"),
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.input, overflow: "hidden" },
  dashed: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputOutline,
  },
  scrim: { justifyContent: "center", padding: spacing.md, backgroundColor: colors.scrim },
  failureActions: { alignItems: "center", gap: spacing.xs },
  remove: { position: "absolute", top: 0, right: 0, padding: spacing.sm },
  removeDisc: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.overlay,
  },
}));
