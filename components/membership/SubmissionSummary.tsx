import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Me } from "@/api/generated/model";
import { Avatar, ListGroup, ListRow } from "@/components/ui";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useFollowerFormatter } from "@/hooks/useFollowerFormatter";
import { joinMetadata } from "@/utils/text";

const AVATAR_SIZE = 36;

/** What the applicant or partner sent for review. */
export function SubmissionSummary({ user: { creator, partner } }: { user: Me }): ReactElement {
  const { t } = useTranslation();
  const formatFollowers = useFollowerFormatter();
  return (
    <ListGroup>
      {creator && (
        <ListRow
          leading={
            <Avatar image={creator.photos[0]} name={creator.displayName} size={AVATAR_SIZE} />
          }
          title={creator.displayName}
          subtitle={creator.city.name}
        />
      )}
      {creator && (
        <ListRow
          icon={SOCIAL_PLATFORMS[creator.socialPlatform].icon}
          title={`@${creator.socialHandle}`}
          subtitle={formatFollowers(creator.followers)}
        />
      )}
      {partner && (
        <ListRow
          leading={<Avatar image={partner.cover} name={partner.name} size={AVATAR_SIZE} />}
          title={partner.name}
          subtitle={joinMetadata(t(`common.partnerTypes.${partner.type}`), partner.contactRole)}
        />
      )}
      {partner && (
        <ListRow icon="location" title={partner.addressText} subtitle={partner.city.name} />
      )}
    </ListGroup>
  );
}
