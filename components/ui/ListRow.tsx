import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { spacing, type ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** A card of rows separated by hairlines. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === "object" && "key" in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function IconTile({
  icon,
  color = "accent",
}: {
  icon: IconName;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.iconTile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

export interface ListRowProps extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-expanded"
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Defaults to a chevron when the row is pressable. Pass `null` for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled,
  role = "button",
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const defaultTrailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? "error" : "accent"} />)}
      <Column gap="none" isFlexible>
        <Text variant="label" color={isDestructive ? "error" : "text"}>
          {title}
        </Text>
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </Column>
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      {...accessibilityProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: spacing.md - 2,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  value: { maxWidth: "50%" },
  iconTile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
}));
