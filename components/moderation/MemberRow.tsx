import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberSummary, UserStatus } from "@/api/generated/model";
import { Avatar, Card, Column, Icon, Row, Tag, Text } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { joinMetadata } from "@/utils/text";

const STATUS_TONES: Record<UserStatus, Tone> = {
  pending: "accent",
  verified: "success",
  rejected: "neutral",
  suspended: "error",
  deleted: "neutral",
};

/** Return the member's name, or their email if they have not applied yet. */
export function getMemberName(member: MemberSummary): string {
  return member.name ?? member.email;
}

export function MemberStatusTag({ status }: { status: UserStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`moderation.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

/** A member's card, which opens their account. */
export const MemberRow = memo(function MemberRow({
  member,
}: {
  member: MemberSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getMemberName(member);
  return (
    <Card onPress={() => navigation.navigate("Member", { memberId: member.id })}>
      <Row>
        <Avatar image={member.photo} name={name} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="metadata" numberOfLines={1}>
            {joinMetadata(t(`moderation.roles.${member.role}`), member.name && member.email)}
          </Text>
          {member.status !== "verified" && <MemberStatusTag status={member.status} />}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
});
