import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OwnDeliverable } from "@/api/generated/model";
import { Card, Column, ProgressBar, Row, Text } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";

/** The countdown to the deadline, and what is still missing. */
export function DeliverableProgress({
  deliverable,
}: {
  deliverable: OwnDeliverable;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const now = useCurrentTime();
  const { stories, storiesRequired, reviewRequired, reviewUrl, state } = deliverable;
  const missingStoryCount = Math.max(storiesRequired - stories.length, 0);
  const isReviewMissing = reviewRequired && !reviewUrl;
  const totalCount = storiesRequired + Number(reviewRequired);
  const savedCount = totalCount - missingStoryCount - Number(isReviewMissing);

  function getTitle(): string {
    if (missingStoryCount > 0) {
      return t("attendee.deliverable.progress.stories", { count: missingStoryCount });
    }
    if (isReviewMissing) return t("attendee.deliverable.progress.review");
    return t(
      state === "rejected"
        ? "attendee.deliverable.progress.fix"
        : "attendee.deliverable.progress.ready",
    );
  }

  return (
    <Card variant="brand">
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="overline" color="primary" style={styles.countdown}>
            {t("attendee.deliverable.progress.due", {
              countdown: formatCountdown(deliverable.editDeadline, now),
            })}
          </Text>
          <Text variant="metadata" color="onBrandSecondary">
            {t("common.photos.position", { position: savedCount, total: totalCount })}
          </Text>
        </Row>
        <Text variant="header" color="onBrand" aria-live="polite">
          {getTitle()}
        </Text>
      </Column>
      <ProgressBar progress={savedCount / totalCount} isOnBrand />
    </Card>
  );
}

const styles = StyleSheet.create({ countdown: { flexShrink: 1 } });
