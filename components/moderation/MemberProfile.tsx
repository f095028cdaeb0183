import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberDetail } from "@/api/generated/model";
import { getMemberName, MemberStatusTag } from "@/components/moderation/MemberRow";
import { Avatar, Card, Column, Icon, ListGroup, ListRow, Notice, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { joinMetadata } from "@/utils/text";

export function MemberProfile({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatDateWithYear, formatScore } = useFormatters();
  const name = getMemberName(member);
  const role = t(`moderation.roles.${member.memberRole ?? member.role}`);
  const { profileUrl, score } = member;

  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar image={member.photo} name={name} size={64} />
          <Column gap="xs" isFlexible>
            <Text variant="title">{name}</Text>
            <Text variant="metadata">{joinMetadata(role, member.cityName)}</Text>
            <MemberStatusTag status={member.status} />
          </Column>
        </Row>
      </Card>
      {member.statusReason ? (
        <Notice
          tone="error"
          title={t("moderation.member.statusReason")}
          message={member.statusReason}
        />
      ) : null}
      <ListGroup>
        <ListRow icon="mail" title={member.email} subtitle={t("moderation.member.email")} />
        {profileUrl !== null && (
          <ListRow
            role="link"
            icon="at"
            title={`@${member.socialHandle}`}
            subtitle={t("moderation.member.handle")}
            trailing={<Icon name="open" size={18} color="textSecondary" />}
            onPress={() => void openUrl(profileUrl)}
          />
        )}
        {member.role === "creator" && (
          <ListRow
            icon="star"
            title={score === null ? t("common.score.notRated") : formatScore(score)}
            subtitle={t("moderation.member.score")}
          />
        )}
        <ListRow
          icon="calendar"
          title={formatDateWithYear(member.createdAt)}
          subtitle={t("moderation.member.joined")}
        />
      </ListGroup>
    </>
  );
}
