import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExperienceDetail } from "@/api/generated/model";
import { formatStoryRange } from "@/components/deliverables/formatStoryRange";
import { Card, ListGroup, ListRow, Section, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { isExperienceOpen } from "@/utils/requestStatus";

function WithdrawalRow({ detail }: { detail: ExperienceDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (detail.isConfirmationFinal) {
    return (
      <ListRow
        icon="lock-closed"
        title={t("discovery.detail.final.title")}
        subtitle={t("discovery.detail.final.message")}
      />
    );
  }
  return (
    <ListRow
      icon="calendar"
      title={t("discovery.detail.deadline.title")}
      subtitle={t("discovery.detail.deadline.message", {
        time: formatDateTime(detail.withdrawalDeadline, detail.timeZone),
      })}
    />
  );
}

/** The terms of an experience: what the creator shares, gets and agrees to. */
export function DetailSections({ detail }: { detail: ExperienceDetail }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t("discovery.detail.sections.deliverables")}>
        <ListGroup>
          <ListRow
            icon="phone-portrait"
            title={formatStoryRange(t, detail)}
            subtitle={t("discovery.detail.stories.message")}
          />
          {detail.reviewRequired && (
            <ListRow
              icon="star"
              title={t("discovery.detail.review.title")}
              subtitle={t("discovery.detail.review.message")}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t("discovery.detail.sections.included")}>
        <ListGroup>
          {detail.included !== "" && <ListRow icon="gift" title={detail.included} />}
          <ListRow
            icon={detail.companionAllowed ? "people" : "person"}
            title={t(`discovery.detail.${detail.companionAllowed ? "companion" : "noCompanion"}`)}
          />
        </ListGroup>
      </Section>
      {detail.rules !== "" && (
        <Section title={t("discovery.detail.sections.rules")}>
          <Card>
            <Text>{detail.rules}</Text>
          </Card>
        </Section>
      )}
      <Section title={t("discovery.detail.sections.practical")}>
        <ListGroup>
          <ListRow
            icon="location"
            title={detail.addressText ?? detail.cityName}
            subtitle={detail.addressText ? detail.cityName : t("discovery.detail.addressHidden")}
          />
          {isExperienceOpen(detail.state) && <WithdrawalRow detail={detail} />}
        </ListGroup>
      </Section>
    </>
  );
}
