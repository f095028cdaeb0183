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
        <Section title={t("visit.brief.rules")}>
          <Text>{brief.rules}</Text>
        </Section>
      )}
      <Section title={t("visit.brief.due", { time: formatDateTime(brief.dueAt, brief.timeZone) })}>
        <ListGroup>
          <ListRow
            icon="phone-portrait"
            title={formatStoryRange(t, brief)}
            subtitle={t("visit.brief.storiesHint")}
          />
          {brief.reviewRequired && (
            <ListRow
              icon="star"
              title={t("visit.brief.review")}
              subtitle={t("visit.brief.reviewHint")}
            />
          )}
        </ListGroup>
      </Section>
      <Section
        title={t("visit.brief.hashtags")}
        action={{
          label: t("visit.brief.copyAll"),
          onPress: () => void copyText(brief.hashtags.join(" ")),
        }}
      >
        <ChipGroup>
          {brief.hashtags.map((hashtag) => (
            <Chip key={hashtag} label={hashtag} />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t("visit.brief.included")}>
        {brief.included !== "" && <Text>{brief.included}</Text>}
        <Text color="textSecondary">
          {t(brief.companionAllowed ? "visit.brief.companion" : "visit.brief.noCompanion")}
        </Text>
      </Section>
    </>
  );
}
