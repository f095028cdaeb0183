import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ExperienceDetail } from "@/api/generated/model";
import { Avatar, Column, Row, Tag, Text, VerifiedBadge } from "@/components/ui";
import { joinMetadata } from "@/utils/text";

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

function formatAnswerTime(minutes: number, t: TFunction): string {
  const hours = Math.max(Math.ceil(minutes / MINUTES_PER_HOUR), 1);
  return hours < HOURS_PER_DAY
    ? t("discovery.detail.answersInHours", { count: hours })
    : t("discovery.detail.answersInDays", { count: Math.ceil(hours / HOURS_PER_DAY) });
}

/** The partner behind an experience, with its track record once it has one. */
export function PartnerRow({ detail }: { detail: ExperienceDetail }): ReactElement {
  const { t } = useTranslation();
  const { cover, type, hostedCount, medianAnswerMinutes } = detail.host;
  return (
    <Column>
      <Row>
        <Avatar image={cover} name={detail.partnerName} size={42} />
        <Column gap="none" isFlexible>
          <Row gap="xs">
            <Text variant="bodyStrong" style={styles.name}>
              {detail.partnerName}
            </Text>
            <VerifiedBadge />
          </Row>
          <Text variant="metadata">
            {joinMetadata(
              t(`discovery.detail.partnerType.${type}`),
              t(`common.experienceTypes.${detail.type}`),
              detail.cityName,
            )}
          </Text>
        </Column>
      </Row>
      {(medianAnswerMinutes !== null || hostedCount !== null) && (
        <Row gap="sm" isWrapping>
          {medianAnswerMinutes !== null && (
            <Tag icon="flash" label={formatAnswerTime(medianAnswerMinutes, t)} />
          )}
          {hostedCount !== null && (
            <Tag icon="ribbon" label={t("discovery.detail.hosted", { count: hostedCount })} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
