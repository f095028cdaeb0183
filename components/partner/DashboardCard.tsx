import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DashboardExperience } from "@/api/generated/model";
import { ExperienceCounts } from "@/components/partner/ExperienceCounts";
import { ExperienceStateTag } from "@/components/partner/ExperienceStateTag";
import { Card, Column, RemoteImage, Row, Text } from "@/components/ui";
import { radii } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

export const DashboardCard = memo(function DashboardCard({
  experience,
}: {
  experience: DashboardExperience;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const stateTag = <ExperienceStateTag experience={experience} />;
  const isDraft = experience.state === "draft";

  function openExperience(): void {
    const params = { experienceId: experience.id };
    navigation.navigate(isDraft ? "ExperienceEditor" : "ManageExperience", params);
  }

  return (
    <Card onPress={openExperience}>
      <Row>
        <RemoteImage image={experience.cover} size="thumbnail" style={styles.thumbnail} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between">
            <Text variant="overline" color="accent" style={styles.date}>
              {formatDateTime(experience.startAt, experience.timeZone)}
            </Text>
            {!isNarrowScreen && stateTag}
          </Row>
          <Text variant="titleSmall" numberOfLines={2}>
            {experience.title || t("partner.untitled")}
          </Text>
          {isNarrowScreen && stateTag}
        </Column>
      </Row>
      {!isDraft && experience.state !== "cancelled" && <ExperienceCounts experience={experience} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
