import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DashboardExperience } from "@/api/generated/model";
import { Column, ProgressBar, Row, Text } from "@/components/ui";

/** The capacity bar above the counts of requests, attendees, waitlist and pending deliverables. */
export function ExperienceCounts({
  experience,
}: {
  experience: DashboardExperience;
}): ReactElement {
  const { t } = useTranslation();
  const { confirmedCount, capacity } = experience;
  const counts = [
    [t("partner.counts.requests"), experience.requestedCount],
    [t("partner.counts.confirmed"), `${confirmedCount}/${capacity}`],
    [t("partner.counts.waitlist"), experience.waitlistCount],
    [t("partner.counts.pendingDeliverables"), experience.pendingDeliverableCount],
  ];
  return (
    <>
      <ProgressBar progress={confirmedCount / capacity} />
      <Row gap="sm" align="flex-start" isWrapping>
        {counts.map(([label, value]) => (
          <Column key={label} gap="none" accessible style={styles.count}>
            <Text variant="header">{value}</Text>
            <Text variant="metadata">{label}</Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
