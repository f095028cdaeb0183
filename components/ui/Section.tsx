import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextLink } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

/** An uppercase label with an optional link, above its content. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Row justify="space-between">
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  title: { flexShrink: 1 },
});
