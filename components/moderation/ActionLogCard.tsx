import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ActionLogEntry } from "@/api/generated/model";
import { getMemberName } from "@/components/moderation/MemberRow";
import { Card, Column, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface ActionLogCardProps {
  entry: ActionLogEntry;
  onPress?: () => void;
}

export function ActionLogCard({ entry, onPress }: ActionLogCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatTime } = useFormatters();
  const subject = joinMetadata(entry.member && getMemberName(entry.member), entry.experienceTitle);
  const email = entry.moderatorEmail ?? t("moderation.log.deletedAccount");
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {joinMetadata(formatDateWithYear(entry.createdAt), formatTime(entry.createdAt))}
        </Text>
        <Text variant="titleSmall">{t(`moderation.log.kinds.${entry.kind}`)}</Text>
        {subject ? <Text variant="bodyStrong">{subject}</Text> : null}
        {entry.reason ? <Text>{t("moderation.reports.note", { note: entry.reason })}</Text> : null}
        <Text variant="metadata">{t("moderation.log.actor", { email })}</Text>
      </Column>
    </Card>
  );
}
