import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportSummary } from "@/api/generated/model";
import { Column, EmptyState, Row, Tag, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinMetadata } from "@/utils/text";

/** Why members reported an item, and what they wrote. */
export function ReportPanel({ reports }: { reports: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  return (
    <Column gap="sm" style={styles.panel}>
      <Text variant="metadataStrong">
        {joinMetadata(
          t("moderation.reports.count", { count: reports.count }),
          formatRelativeTime(reports.firstReportedAt),
        )}
      </Text>
      <Row gap="xs" isWrapping>
        {reports.reasons.map(({ reason, count }) => (
          <Tag
            key={reason}
            tone="error"
            label={joinMetadata(t(`community.report.reasons.${reason}`), count > 1 && `${count}`)}
          />
        ))}
      </Row>
      {reports.notes.map((note, index) => (
        <Text key={index} variant="metadata">
          {t("moderation.reports.note", { note })}
        </Text>
      ))}
    </Column>
  );
}

export function EmptyReportQueue({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-checkmark"
      title={t("moderation.reports.emptyTitle")}
      message={message}
      action={{
        label: t("moderation.reports.emptyAction"),
        onPress: () => navigation.navigate("Guidelines"),
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
}));
