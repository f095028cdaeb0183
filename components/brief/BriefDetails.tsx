import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AttendeeBrief } from "@/api/generated/model";
import { formatStoryRange } from "@/components/deliverables/formatStoryRange";
import { Chip, ChipGroup, ListGroup, ListRow, Section, Text } from "@/components/ui";
import { useCopyText } from "@/hooks/useCopyText";
import { useFormatters } from "@/hooks/useFormatters";

/** The rules, deliverables and hashtags of a brief. */
export function BriefDetails({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const copyText = useCopyText();

  return (
    <>
      {brief.rules !== "" && (
        <Section title={t("attendee.brief.rules")}>
          <Text>{brief.rules}</Text>
        </Section>
      )}
      <Section
        title={t("attendee.brief.due", { time: formatDateTime(brief.dueAt, brief.timeZone) })}
      >
        <ListGroup>
          <ListRow
            icon="phone-portrait"
            title={formatStoryRange(t, brief)}
            subtitle={t("attendee.brief.storiesHint")}
          />
          {brief.reviewRequired && (
            <ListRow
              icon="star"
              title={t("attendee.brief.review")}
              subtitle={t("attendee.brief.reviewHint")}
            />
          )}
        </ListGroup>
      </Section>
      <Section
        title={t("attendee.brief.hashtags")}
        action={{
          label: t("attendee.brief.copyAll"),
          onPress: () => void copyText(brief.hashtags.join(" ")),
        }}
      >
        <ChipGroup>
          {brief.hashtags.map((hashtag) => (
            <Chip key={hashtag} label={hashtag} />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t("attendee.brief.included")}>
        {brief.included !== "" && <Text>{brief.included}</Text>}
        <Text color="textSecondary">
          {t(brief.companionAllowed ? "attendee.brief.companion" : "attendee.brief.noCompanion")}
        </Text>
      </Section>
    </>
  );
}
