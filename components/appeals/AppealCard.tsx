import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AppealSummary } from "@/api/generated/model";
import { Avatar, Card, Column, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

const PREVIEW_LINE_COUNT = 3;

interface AppealCardProps {
  appeal: AppealSummary;
  /** Makes the card a preview that opens the appeal. */
  onPress?: () => void;
}

export function AppealCard({ appeal, onPress }: AppealCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, formatScore } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar image={appeal.photo} name={appeal.displayName} />
        <Column gap="none" isFlexible>
          <Text variant="header">{appeal.displayName}</Text>
          <Text variant="metadata">{joinMetadata(appeal.title, appeal.partnerName)}</Text>
        </Column>
        {appeal.values && <Text variant="headline">{formatScore(appeal.values.score)}</Text>}
      </Row>
      <Text numberOfLines={onPress && PREVIEW_LINE_COUNT}>{appeal.message}</Text>
      <Text variant="metadata">
        {t("appeals.queue.filed", { time: formatRelativeTime(appeal.createdAt) })}
      </Text>
    </Card>
  );
}
