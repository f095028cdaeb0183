import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Results } from "@/api/generated/model";
import { Card, Column, Row, Text } from "@/components/ui";
import { radii } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles } from "@/hooks/useTheme";

const STAGES = ["invited", "requested", "confirmed", "attended", "delivered"] as const;

/** One bar for each stage, scaled to the largest. Requests can outnumber invitations. */
export function FunnelChart({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const largestCount = Math.max(1, ...STAGES.map((stage) => results[`${stage}Count`]));

  return (
    <Card>
      {STAGES.map((stage) => {
        const count = results[`${stage}Count`];
        return (
          <Column key={stage} gap="xs" accessible>
            <Row justify="space-between">
              <Text variant="chip">{t(`results.stages.${stage}`)}</Text>
              <Text variant="header">{formatNumber(count)}</Text>
            </Row>
            <View style={styles.track}>
              {count > 0 && (
                <View
                  testID={`funnel-bar-${stage}`}
                  style={[styles.bar, { width: `${(100 * count) / largestCount}%` }]}
                />
              )}
            </View>
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 20,
    borderRadius: radii.tag,
    overflow: "hidden",
    backgroundColor: colors.surfaceVariant,
  },
  bar: { flex: 1, minWidth: 4, backgroundColor: colors.primary },
}));
