import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Results } from "@/api/generated/model";
import { BrandCard, Column, Row, Text } from "@/components/ui";

function formatRate(count: number, totalCount: number): string {
  return totalCount === 0 ? "–" : `${Math.round((100 * count) / totalCount)}%`;
}

export function ResultsSummary({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const { experienceCount, noShowCount, attendedCount, deliveredCount } = results;
  const rates = [
    [t("results.attendanceRate"), formatRate(attendedCount, attendedCount + noShowCount)],
    [t("results.deliveryRate"), formatRate(deliveredCount, attendedCount)],
  ];
  return (
    <BrandCard
      overline={t("results.experiences", { count: experienceCount })}
      title={t("results.attendeeCount", { count: attendedCount })}
    >
      <Row align="flex-start" isWrapping>
        {rates.map(([label, rate]) => (
          <Column key={label} gap="none" accessible style={styles.rate}>
            <Text variant="display" color="onBrand">
              {rate}
            </Text>
            <Text variant="metadata" color="onBrandSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </BrandCard>
  );
}

const styles = StyleSheet.create({ rate: { flexGrow: 1, flexBasis: 100 } });
