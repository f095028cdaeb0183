import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface CardProps {
  children: ReactNode;
  variant?: "surface" | "brand" | "ticket";
  /** Set to false when a picture or rows reach the card's edges. */
  isPadded?: boolean;
  /** Makes the whole card one button. Such a card must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = "surface",
  isPadded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    variant === "ticket" && styles.ticket,
    isPadded && styles.padded,
    { backgroundColor: colors[variant] },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

interface BrandCardProps {
  overline?: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the card is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** The emerald card that holds a screen's most important fact or next step. */
export function BrandCard({
  overline,
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  children,
}: BrandCardProps): ReactElement {
  return (
    <Card variant="brand" onPress={onPress}>
      <Row>
        {leading}
        <Column gap="xs" isFlexible>
          {overline ? (
            <Text variant="overline" color="primary">
              {overline}
            </Text>
          ) : null}
          <Text variant="titleSmall" color="onBrand">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="metadata" color="onBrandSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ?? (onPress && <Icon name="chevron-forward" color="onBrandSecondary" />)}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  ticket: { borderRadius: radii.sheet },
  padded: { padding: spacing.lg, gap: spacing.md },
});
