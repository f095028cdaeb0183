import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  useGetDeliverableTotals,
  useListAcceptedDeliverablesInfinite,
} from "@/api/generated/deliverables/deliverables";
import type {
  AcceptedDeliverable,
  DeliverableTotals,
  ExperienceDeliverables,
} from "@/api/generated/model";
import { StoryTiles } from "@/components/deliverables/StoryTiles";
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  QueryList,
  Row,
  SkeletonList,
  TabScreen,
  Text,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFollowerFormatter } from "@/hooks/useFollowerFormatter";
import { useFormatters } from "@/hooks/useFormatters";

const TOTAL_NAMES = ["storyCount", "reviewCount", "creatorCount", "followerCount"] as const;

type ListItem = ExperienceDeliverables | AcceptedDeliverable;

function isExperience(item: ListItem): item is ExperienceDeliverables {
  return "deliverables" in item;
}

function getItemType(item: ListItem): string {
  return isExperience(item) ? "experience" : "deliverable";
}

function TotalsCard({ totals }: { totals: DeliverableTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactCount } = useFormatters();
  return (
    <Card variant="brand">
      <Row align="flex-start" isWrapping>
        {TOTAL_NAMES.map((name) => (
          <Column key={name} accessible gap="none" style={styles.total}>
            <Text variant="display" color="primary">
              {formatCompactCount(totals[name])}
            </Text>
            <Text variant="metadata" color="onBrand">
              {t(`attendance.acceptedDeliverables.totals.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ExperienceHeading({ experience }: { experience: ExperienceDeliverables }): ReactElement {
  const { formatDateWithYear } = useFormatters();
  return (
    <Column gap="none" style={styles.heading}>
      <Text variant="overline" color="accent">
        {formatDateWithYear(experience.startAt, experience.timeZone)}
      </Text>
      <Text variant="title" role="heading">
        {experience.title}
      </Text>
    </Column>
  );
}

function DeliverableCard({ deliverable }: { deliverable: AcceptedDeliverable }): ReactElement {
  const formatFollowers = useFollowerFormatter();
  const { displayName, followerCount } = deliverable;
  return (
    <Card>
      <Row>
        <Avatar image={deliverable.photo} name={displayName} size={36} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{displayName}</Text>
          <Text variant="metadata">{formatFollowers(followerCount)}</Text>
        </Column>
      </Row>
      <StoryTiles stories={deliverable.stories} reviewUrl={deliverable.reviewUrl} />
    </Card>
  );
}

/** Every accepted Story and review of the partner, by experience. */
export function AcceptedDeliverablesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListAcceptedDeliverablesInfinite();
  const totals = useGetDeliverableTotals();
  const experiences = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = experiences.flatMap<ListItem>((item) => [item, ...item.deliverables]);

  return (
    <TabScreen
      overline={t("attendance.acceptedDeliverables.overline")}
      title={t("common.tabs.acceptedDeliverables")}
    >
      <QueryList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), totals.refetch()])}
        items={items}
        getKey={(item) => `${getItemType(item)}-${item.id}`}
        getItemType={getItemType}
        header={items.length > 0 && totals.data && <TotalsCard totals={totals.data} />}
        renderItem={(item) =>
          isExperience(item) ? (
            <ExperienceHeading experience={item} />
          ) : (
            <DeliverableCard deliverable={item} />
          )
        }
        skeleton={<SkeletonList shape="cover" count={2} />}
        empty={
          <EmptyState
            icon="images"
            title={t("attendance.acceptedDeliverables.emptyTitle")}
            message={t("attendance.acceptedDeliverables.emptyMessage")}
            action={{
              label: t("attendance.acceptedDeliverables.emptyAction"),
              onPress: () => navigation.navigate("PartnerTabs", { screen: "Dashboard" }),
            }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexBasis: "40%" },
  heading: { marginTop: spacing.sm },
});
