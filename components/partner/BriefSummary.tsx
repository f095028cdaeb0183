import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BriefBody } from "@/api/generated/model";
import { ListGroup, ListRow } from "@/components/ui";
import { formatHashtags, joinMetadata } from "@/utils/text";

interface BriefSummaryProps {
  brief: BriefBody;
  disclosureHashtag: string;
}

export function BriefSummary({ brief, disclosureHashtag }: BriefSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="gift"
        title={t("partner.brief.included")}
        subtitle={joinMetadata(
          brief.included,
          t(brief.companionAllowed ? "partner.brief.withCompanion" : "partner.brief.noCompanion"),
        )}
      />
      <ListRow
        icon="camera"
        title={t("partner.brief.deliverables")}
        subtitle={joinMetadata(
          t("partner.brief.stories", { count: brief.storiesRequired }),
          brief.reviewRequired && t("partner.brief.review"),
        )}
      />
      <ListRow
        icon="pricetag"
        title={t("partner.brief.hashtags")}
        subtitle={formatHashtags(`${disclosureHashtag} ${brief.hashtags}`)}
      />
      <ListRow
        icon="time"
        title={t("partner.brief.arrivalWindow")}
        subtitle={t("partner.brief.minutesAfterStart", { minutes: brief.arrivalWindowMin })}
      />
      {brief.rules !== "" && (
        <ListRow icon="list" title={t("partner.brief.rules")} subtitle={brief.rules} />
      )}
    </ListGroup>
  );
}
