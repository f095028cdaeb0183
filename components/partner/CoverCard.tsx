import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Image } from "@/api/generated/model";
import { Card, Column, RemoteImage, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface CoverCardProps {
  cover: Image | null;
  /** A `Tag` on the cover. */
  tag: ReactNode;
  overline: string;
  title: string;
  metadata: string;
  children?: ReactNode;
}

/** An experience or a venue under its cover. */
export function CoverCard({
  cover,
  tag,
  overline,
  title,
  metadata,
  children,
}: CoverCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <RemoteImage image={cover} style={styles.cover}>
        <View style={styles.tag}>{tag}</View>
      </RemoteImage>
      <Column style={styles.body}>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text variant="title">{title}</Text>
          <Text variant="metadata">{metadata}</Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
  tag: { position: "absolute", left: spacing.md, right: spacing.md, bottom: spacing.md },
  body: { padding: spacing.lg },
});
