import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ManagedExperience } from "@/api/generated/model";
import { ExperienceStateTag } from "@/components/partner/ExperienceStateTag";
import { Column, ProgressBar, Row, Text } from "@/components/ui";

export function CapacitySummary({ experience }: { experience: ManagedExperience }): ReactElement {
  const { t } = useTranslation();
  const { confirmedCount, capacity } = experience;
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="link">
          {t("partner.requests.confirmedOfCapacity", { confirmedCount, capacity })}
        </Text>
        {experience.state === "published" ? (
          <Text variant="metadata">
            {t("common.remainingCapacity", { count: capacity - confirmedCount })}
          </Text>
        ) : (
          <ExperienceStateTag experience={experience} />
        )}
      </Row>
      <ProgressBar progress={confirmedCount / capacity} />
    </Column>
  );
}
