import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";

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
  /** Padding and borders. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = "surface",
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const shape = { borderRadius: variant === "ticket" ? radii.sheet : radii.card };
  const card = (
    <PaperCard mode="contained" style={[shape, { backgroundColor: colors[variant] }]}>
      <View {...viewProps} style={[shape, styles.content, isPadded && styles.padded, style]} />
    </PaperCard>
  );
  // The `onPress` of Paper's card has no accessible role or name.
  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    card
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
  content: { overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});
