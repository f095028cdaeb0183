import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { excludeCreator, inviteCreator } from "@/api/generated/matching/matching";
import type { MatchingCreator } from "@/api/generated/model";
import { RequestStatusTag } from "@/components/discovery/RequestStatusTag";
import type { Decision } from "@/components/moderation/ReasonSheet";
import { Avatar, Button, Card, Column, Row, Tag, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { joinMetadata } from "@/utils/text";

const OVERRIDE_OPERATIONS = { invite: inviteCreator, exclude: excludeCreator };

function StateTag({ creator }: { creator: MatchingCreator }): ReactElement {
  const { t } = useTranslation();
  const { isExcluded, requestState, invitationState } = creator;
  if (isExcluded) return <Tag label={t("matching.excluded")} icon="ban" tone="error" />;
  if (requestState && invitationState !== "sent") return <RequestStatusTag status={requestState} />;
  return (
    <Tag
      label={t(`matching.invitationState.${invitationState ?? "none"}`)}
      tone={invitationState === "sent" ? "accent" : "neutral"}
    />
  );
}

interface MatchingCreatorCardProps {
  experienceId: string;
  creator: MatchingCreator;
  onDecide: (decision: Decision) => void;
}

export const MatchingCreatorCard = memo(function MatchingCreatorCard({
  experienceId,
  creator,
  onDecide,
}: MatchingCreatorCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const { displayName, score } = creator;

  function renderAction(kind: keyof typeof OVERRIDE_OPERATIONS): ReactElement {
    const label = t(`matching.${kind}.action`);
    const decision: Decision = {
      title: t(`matching.${kind}.title`, { name: displayName }),
      message: t(`matching.${kind}.message`),
      confirmLabel: t(`matching.${kind}.confirm`),
      successText: t(`matching.${kind}.done`, { name: displayName }),
      isDestructive: kind === "exclude",
      sendDecision: ({ reason }) =>
        OVERRIDE_OPERATIONS[kind](experienceId, { creatorId: creator.id, reason }),
    };
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${displayName}`}
        variant={kind === "invite" ? "primary" : "outline"}
        size="medium"
        onPress={() => onDecide(decision)}
      />
    );
  }

  const actions = (
    <Column gap="sm">
      {creator.canInvite && renderAction("invite")}
      {!creator.isExcluded && renderAction("exclude")}
    </Column>
  );
  return (
    <Card>
      <Row>
        <Avatar image={creator.photo} name={displayName} size={44} />
        <Column gap="xs" isFlexible>
          <Text variant="header">{displayName}</Text>
          <Text variant="metadata">
            {joinMetadata(
              creator.cityName,
              score === null
                ? t("common.score.notRated")
                : t("matching.score", { score: formatScore(score) }),
              !creator.isMatch && t("matching.isNoMatch"),
            )}
          </Text>
          <StateTag creator={creator} />
        </Column>
        {!isNarrow && actions}
      </Row>
      {isNarrow && actions}
    </Card>
  );
});
