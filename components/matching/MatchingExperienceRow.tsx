import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatchingExperience } from "@/api/generated/model";
import { useCapacityText } from "@/components/discovery/useCapacityText";
import { ExperienceRow, Row, Tag } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface MatchingExperienceRowProps {
  experience: MatchingExperience;
  onPress?: () => void;
}

export function MatchingExperienceRow({
  experience,
  onPress,
}: MatchingExperienceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const capacityText = useCapacityText(experience);
  const { invitationCount, requestCount } = experience;
  return (
    <ExperienceRow
      image={experience.cover}
      overline={formatDateTime(experience.startAt, experience.timeZone)}
      title={experience.title}
      metadata={[
        joinMetadata(experience.partnerName, experience.cityName),
        joinMetadata(t(`common.experienceTypes.${experience.type}`), capacityText),
      ]}
      footer={
        <Row gap="xs" isWrapping>
          <Tag
            label={t("matching.invitationCount", { count: invitationCount })}
            tone={invitationCount === 0 ? "accent" : "neutral"}
          />
          <Tag label={t("matching.requestCount", { count: requestCount })} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
