import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { FeedCard } from "@/api/generated/model";
import { DateBlock } from "@/components/discovery/DateBlock";
import { RequestStatusTag } from "@/components/discovery/RequestStatusTag";
import { useCapacityText } from "@/components/discovery/useCapacityText";
import {
  Card,
  Column,
  ExperienceRow,
  RemoteImage,
  Row,
  Skeleton,
  SkeletonBlock,
  Tag,
  Text,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface FeedCardProps {
  card: FeedCard;
}

function StateTag({
  card,
  isOnImage,
}: FeedCardProps & { isOnImage?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (card.requestState && card.requestState !== "withdrawn") {
    return <RequestStatusTag status={card.requestState} isOnImage={isOnImage} />;
  }
  return card.isInvited ? (
    <Tag label={t("discovery.feed.invited")} icon="mail" tone={isOnImage ? "overlay" : "accent"} />
  ) : null;
}

export const FeaturedFeedCard = memo(function FeaturedFeedCard({ card }: FeedCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const capacityText = useCapacityText(card);
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate("ExperienceDetail", { experienceId: card.id })}
    >
      <RemoteImage image={card.cover} style={styles.cover}>
        <Row>
          <StateTag card={card} isOnImage />
        </Row>
        <Tag label={capacityText} tone="overlay" />
      </RemoteImage>
      <Row gap="lg" style={styles.footer}>
        <DateBlock startAt={card.startAt} timeZone={card.timeZone} />
        <Column gap="none" isFlexible>
          <Text variant="title" numberOfLines={2}>
            {card.title}
          </Text>
          <Text variant="metadata">
            {joinMetadata(
              card.partnerName,
              t(`common.experienceTypes.${card.type}`),
              card.cityName,
              formatTime(card.startAt, card.timeZone),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

export const FeedRow = memo(function FeedRow({ card }: FeedCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const capacityText = useCapacityText(card);
  return (
    <ExperienceRow
      image={card.cover}
      overline={formatDateTime(card.startAt, card.timeZone)}
      title={card.title}
      metadata={[
        joinMetadata(card.partnerName, t(`common.experienceTypes.${card.type}`), card.cityName),
      ]}
      footer={
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="metadata">{capacityText}</Text>
          <StateTag card={card} />
        </Row>
      }
      onPress={() => navigation.navigate("ExperienceDetail", { experienceId: card.id })}
    />
  );
});

export function FeedSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={364} radius={radii.card} />
      <SkeletonBlock height={104} radius={radii.card} />
      <SkeletonBlock height={104} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 6 / 5, padding: spacing.md, justifyContent: "space-between" },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
