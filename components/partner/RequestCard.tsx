import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Image, PartnerRequest, RequestAction } from "@/api/generated/model";
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Column,
  Row,
  ScoreBars,
  Tag,
  Text,
  Touchable,
} from "@/components/ui";
import { useFollowerFormatter } from "@/hooks/useFollowerFormatter";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { joinMetadata } from "@/utils/text";

interface RequestCardProps {
  request: PartnerRequest;
  /** The action on this request that is being sent. */
  pendingAction: RequestAction | undefined;
  onAction: (request: PartnerRequest, action: RequestAction) => void;
  onOpenPhotos: (photos: Image[]) => void;
}

const PRIMARY_ACTIONS: RequestAction[] = ["confirm", "promote"];

function RequesterScore({ request }: { request: PartnerRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  if (!request.rating) {
    return <Tag label={t("common.score.notRated")} />;
  }
  return (
    <Column gap="none" align="flex-end" accessible>
      <Text variant="display">{formatScore(request.rating.score)}</Text>
      <Text variant="metadata">{t("common.ratedCount", { count: request.rating.ratedCount })}</Text>
    </Column>
  );
}

function RequestTags({ request }: { request: PartnerRequest }): ReactElement | null {
  const { t } = useTranslation();
  const { waitlistPosition, declineCause, deliveredCount, settledDeliverableCount } = request;
  if (!waitlistPosition && !declineCause && settledDeliverableCount === 0) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {waitlistPosition !== null && (
        <Tag tone="accent" label={t("partner.requests.position", { position: waitlistPosition })} />
      )}
      {declineCause && <Tag tone="error" label={t(`partner.requests.causes.${declineCause}`)} />}
      {settledDeliverableCount > 0 && (
        <Tag
          icon="camera"
          tone={deliveredCount === settledDeliverableCount ? "success" : "neutral"}
          label={t("partner.requests.delivered", {
            deliveredCount,
            totalCount: settledDeliverableCount,
          })}
        />
      )}
    </Row>
  );
}

export const RequestCard = memo(function RequestCard({
  request,
  pendingAction,
  onAction,
  onOpenPhotos,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const formatFollowers = useFollowerFormatter();
  const { displayName: name, photos, followerCount, allowedActions } = request;
  // "Not yet rated" is too wide to share a narrow line with the name.
  const isScoreBelow = useIsNarrowScreen() && !request.rating;
  const avatar = <Avatar image={photos[0]} name={name} size={56} />;

  return (
    <Card>
      <Row>
        {photos.length > 0 ? (
          <Touchable
            aria-label={t("partner.requests.openPhotos", { name })}
            onPress={() => onOpenPhotos(photos)}
          >
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        <Column gap="none" isFlexible>
          <Text variant="header">{name}</Text>
          <Text variant="metadata">{formatFollowers(followerCount)}</Text>
          <Text variant="metadata">
            {joinMetadata(...request.interests.map((type) => t(`common.experienceTypes.${type}`)))}
          </Text>
        </Column>
        {!isScoreBelow && <RequesterScore request={request} />}
      </Row>
      {isScoreBelow && <RequesterScore request={request} />}
      {request.rating && <ScoreBars scores={request.rating} />}
      <RequestTags request={request} />
      {allowedActions.length > 0 && (
        <ButtonRow>
          {allowedActions.map((action) => (
            <Button
              key={action}
              label={t(`partner.requests.actions.${action}`)}
              accessibilityLabel={`${t(`partner.requests.actions.${action}`)}: ${name}`}
              variant={PRIMARY_ACTIONS.includes(action) ? "primary" : "outline"}
              size="medium"
              isBusy={pendingAction === action}
              isDisabled={pendingAction !== undefined && pendingAction !== action}
              onPress={() => onAction(request, action)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
});
