import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Image } from "@/api/generated/model";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";

interface ExperienceRowProps {
  image: Image | null | undefined;
  /** The gold line, usually `formatDateTime(startAt, timeZone)`. */
  overline: string;
  title: string;
  /** One line of secondary text each. */
  metadata?: readonly string[];
  /** Ends the text column, under the metadata. */
  footer?: ReactNode;
  /** A `Tag`, a score or a chevron. */
  trailing?: ReactNode;
  /** Continues the card under the row. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ExperienceRow({
  image,
  overline,
  title,
  metadata = [],
  footer,
  trailing,
  children,
  onPress,
}: ExperienceRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="none">
        <RemoteImage image={image} size="thumbnail" style={styles.thumbnail} />
        <Column gap="none" isFlexible style={styles.text}>
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          {metadata.map((line) => (
            <Text key={line} variant="metadata" numberOfLines={2}>
              {line}
            </Text>
          ))}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  thumbnail: { width: 68, height: 84, borderRadius: radii.input },
  text: { gap: 2, marginLeft: 14 },
  footer: { marginTop: 2 },
  trailing: { maxWidth: "34%", marginLeft: spacing.sm, marginRight: spacing.xs },
});
