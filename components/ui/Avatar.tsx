import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar as PaperAvatar } from "react-native-paper";

import type { Image } from "@/api/generated/model";
import { Icon } from "@/components/ui/Icon";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { SERIF_FONT_FAMILY } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface AvatarProps {
  image?: Image | null;
  /** Its initial is shown when there is no image, or the image fails to load. */
  name: string;
  size?: number;
}

export function Avatar({ image, name, size = 44 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const [failedImageId, setFailedImageId] = useState<Image["id"]>();
  if (image && image.id !== failedImageId) {
    return (
      <RemoteImage
        image={image}
        size="thumbnail"
        onError={() => setFailedImageId(image.id)}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );
  }
  const [initial = ""] = name.trim();
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={initial.toUpperCase()}
        size={size}
        color={colors.onPrimary}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: colors.primary }}
        labelStyle={styles.initial}
      />
    </View>
  );
}

/** The check mark beside the name of a verified member. */
export function VerifiedBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.verified")}>
      <Icon name="checkmark-circle" size={16} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({ initial: { fontFamily: SERIF_FONT_FAMILY } });
