import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { resolveImageUrl } from "@/api/client";
import type { Image as ApiImage } from "@/api/generated/model";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

interface RemoteImageProps {
  /** Without an image, the frame is emerald with a glyph. */
  image: ApiImage | null | undefined;
  /** Use `thumbnail` for a frame up to about 120 points wide. */
  size?: "full" | "thumbnail";
  /** Shows the thumbnail, which a list has already cached, until the full image loads. */
  hasThumbnailPlaceholder?: boolean;
  contentFit?: ImageContentFit;
  /** Omit for a decorative picture. */
  accessibilityLabel?: string;
  onError?: () => void;
  /** Must give the frame its size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn on top of the picture. */
  children?: ReactNode;
}

const FADE_IN_MS = 200;

export function RemoteImage({
  image,
  size = "full",
  hasThumbnailPlaceholder = false,
  contentFit = "cover",
  accessibilityLabel = "",
  onError,
  style,
  children,
}: RemoteImageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { backgroundColor: image?.placeholderColor ?? colors.brand }, style]}
    >
      {image ? (
        <Image
          source={{ uri: resolveImageUrl(size === "full" ? image.url : image.thumbnailUrl) }}
          placeholder={
            hasThumbnailPlaceholder ? { uri: resolveImageUrl(image.thumbnailUrl) } : undefined
          }
          placeholderContentFit={contentFit}
          recyclingKey={String(image.id)}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          onError={onError}
          transition={FADE_IN_MS}
          accessible={accessibilityLabel !== ""}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>
          <Icon name="sparkles" size={size === "full" ? 40 : 20} color="primary" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  fallback: { alignItems: "center", justifyContent: "center" },
});
