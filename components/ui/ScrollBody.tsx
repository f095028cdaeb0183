import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useScrollProps } from "@/components/ui/useScrollProps";
import { spacing } from "@/constants/theme";

interface ScrollBodyProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen, with the gutter and 12 points between its children. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
