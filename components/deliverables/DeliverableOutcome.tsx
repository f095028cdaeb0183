import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnDeliverable } from "@/api/generated/model";
import { RejectionNotice } from "@/components/deliverables/RejectionNotice";
import { StoryTiles } from "@/components/deliverables/StoryTiles";
import { BrandCard, Icon, Section, type IconName } from "@/components/ui";

const OUTCOME_ICONS = {
  due: "lock-closed",
  submitted: "paper-plane",
  accepted: "checkmark-circle",
  unrated: "checkmark-circle",
  rejected: "close-circle",
  missed: "hourglass",
} satisfies Record<string, IconName>;

function getOutcome(deliverable: OwnDeliverable): keyof typeof OUTCOME_ICONS {
  if (deliverable.isMissed) return "missed";
  const isUnrated = deliverable.state === "accepted" && deliverable.contentRating === null;
  return isUnrated ? "unrated" : deliverable.state;
}

/** A deliverable that cannot be edited: not open yet, submitted, or decided. */
export function DeliverableOutcome({ deliverable }: { deliverable: OwnDeliverable }): ReactElement {
  const { t } = useTranslation();
  const outcome = getOutcome(deliverable);
  const { stories, reviewUrl, contentRating } = deliverable;
  return (
    <>
      <BrandCard
        overline={t(`attendee.deliverable.outcomes.${outcome}.overline`)}
        title={t(`attendee.deliverable.outcomes.${outcome}.title`)}
        subtitle={t(`attendee.deliverable.outcomes.${outcome}.message`, { rating: contentRating })}
        trailing={<Icon name={OUTCOME_ICONS[outcome]} size={32} color="primary" />}
      />
      <RejectionNotice deliverable={deliverable} />
      {(stories.length > 0 || reviewUrl !== null) && (
        <Section title={t("attendee.deliverable.items")}>
          <StoryTiles stories={stories} reviewUrl={reviewUrl} />
        </Section>
      )}
    </>
  );
}
