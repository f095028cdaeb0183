import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ActivityItem } from "@/api/generated/model";
import { KIND_SETTINGS } from "@/components/activity/kinds";
import { Icon, RemoteImage } from "@/components/ui";
import { radii, toneColors } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const THUMBNAIL_SIZE = 48;

interface ActivityThumbnailProps {
  item: ActivityItem;
  /** The colour behind the thumbnail, which outlines its badge. */
  surface?: "surface" | "brand";
}

/** The experience's cover with the kind's icon as a badge, or that icon alone. */
export function ActivityThumbnail({
  item,
  surface = "surface",
}: ActivityThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = KIND_SETTINGS[item.kind];
  const { foreground, background } = toneColors[tone];
  const tint = { backgroundColor: colors[background], borderColor: colors[surface] };

  if (!item.experience?.cover) {
    return (
      <View style={[styles.frame, styles.centered, tint]}>
        <Icon name={icon} size={22} color={foreground} />
      </View>
    );
  }
  return (
    <View>
      <RemoteImage image={item.experience.cover} size="thumbnail" style={styles.frame} />
      <View style={[styles.badge, styles.centered, tint]}>
        <Icon name={icon} size={13} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.input },
  centered: { alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    end: -7,
    bottom: -7,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
