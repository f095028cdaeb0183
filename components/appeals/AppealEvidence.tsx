import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AppealCase } from "@/api/generated/model";
import { AppealCard } from "@/components/appeals/AppealCard";
import { RejectionNotice } from "@/components/deliverables/RejectionNotice";
import { StoryTiles } from "@/components/deliverables/StoryTiles";
import { RatingFacts } from "@/components/score/RatingFacts";
import { Column, ListGroup, ListRow, Section } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

/** The creator's message, the partner's rating, the deliverable, and what the brief required. */
export function AppealEvidence({ appeal }: { appeal: AppealCase }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormatters();
  const { content, notice } = appeal;
  return (
    <Column>
      <AppealCard appeal={appeal} />
      <Section title={t("appeals.review.rating")}>
        <RatingFacts rating={appeal} />
        <RejectionNotice deliverable={appeal.deliverable} />
      </Section>
      {(content.stories.length > 0 || content.reviewUrl !== null) && (
        <Section title={t("attendee.rating.deliverable")}>
          <StoryTiles {...content} />
        </Section>
      )}
      <Section title={t("appeals.review.brief")}>
        <ListGroup>
          <ListRow
            title={t("appeals.review.arrivalWindow")}
            subtitle={joinMetadata(
              formatDateTimeRange(appeal.startAt, appeal.arrivalEndsAt, appeal.timeZone),
              notice && t(`attendance.notices.${notice}`),
            )}
          />
          <ListRow
            title={joinMetadata(
              t("attendee.storyRange", { range: appeal.storiesRequired }),
              appeal.reviewRequired && t("attendee.brief.review"),
            )}
            subtitle={appeal.hashtags.join(" ")}
          />
        </ListGroup>
      </Section>
    </Column>
  );
}
