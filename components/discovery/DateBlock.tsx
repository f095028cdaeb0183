import type { ReactElement } from "react";

import { Column, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles } from "@/hooks/useTheme";

interface DateBlockProps {
  startAt: string;
  timeZone: string;
  isOnImage?: boolean;
}

/** The weekday over the day of the month. */
export function DateBlock({ startAt, timeZone, isOnImage = false }: DateBlockProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday, formatDayOfMonth } = useFormatters();
  return (
    <Column gap="none" align="center" style={isOnImage ? styles.onImage : styles.inline}>
      <Text variant="overline" color={isOnImage ? "primary" : "accent"}>
        {formatWeekday(startAt, timeZone)}
      </Text>
      <Text variant="figure" color={isOnImage ? "onOverlay" : "text"}>
        {formatDayOfMonth(startAt, timeZone)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inline: { minWidth: 36 },
  onImage: {
    minWidth: 54,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.overlay,
  },
}));
