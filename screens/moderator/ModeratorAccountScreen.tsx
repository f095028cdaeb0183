import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { QueueCounts } from "@/api/generated/model";
import { useGetQueueCounts } from "@/api/generated/moderation/moderation";
import { getTabCounts } from "@/components/moderation/queueCounts";
import {
  Card,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  ScrollBody,
  Section,
  SkeletonList,
  TabScreen,
  Text,
  Touchable,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useCurrentUser } from "@/context/SessionContext";
import { createThemedStyles } from "@/hooks/useTheme";

const QUEUE_TABS = [
  { key: "verification", screen: "Verification" },
  { key: "reports", screen: "Reports" },
  { key: "tickets", screen: "Tickets" },
] as const;

function QueueSummary({ counts }: { counts: QueueCounts }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const tabCounts = getTabCounts(counts);
  const totalCount = tabCounts.verification + tabCounts.reports + tabCounts.tickets;
  return (
    <Card variant="brand">
      <Text variant="title" color="onBrand">
        {totalCount > 0
          ? t("moderation.account.waiting", { count: totalCount })
          : t("moderation.account.nothingWaiting")}
      </Text>
      <Row gap="sm" align="stretch" isWrapping>
        {QUEUE_TABS.map(({ key, screen }) => (
          <Touchable
            key={key}
            onPress={() => navigation.navigate("ModeratorTabs", { screen })}
            style={styles.tile}
          >
            <Text variant="display" color={tabCounts[key] > 0 ? "primary" : "onBrandSecondary"}>
              {tabCounts[key]}
            </Text>
            <Text variant="metadata" color="onBrand">
              {t(`common.tabs.${key}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

export function ModeratorAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const counts = useGetQueueCounts();

  return (
    <TabScreen overline={t("moderation.overline")} title={t("common.tabs.account")}>
      <ScrollBody onRefresh={counts.refetch}>
        <QueryView
          query={counts}
          layout="inline"
          skeleton={<SkeletonList shape="text" count={1} />}
        >
          {(data) => <QueueSummary counts={data} />}
        </QueryView>
        <Section title={t("moderation.account.tools")}>
          <ListGroup>
            <ListRow
              icon="search"
              title={t("moderation.members.title")}
              subtitle={t("moderation.account.membersSubtitle")}
              onPress={() => navigation.navigate("MemberSearch")}
            />
            <ListRow
              icon="reader"
              title={t("moderation.log.title")}
              subtitle={t("moderation.account.logSubtitle")}
              onPress={() => navigation.navigate("ActionLog")}
            />
            <ListRow
              icon="people"
              title={t("common.tabs.community")}
              subtitle={t("moderation.account.communitySubtitle")}
              onPress={() => navigation.navigate("ModeratorCommunity")}
            />
          </ListGroup>
        </Section>
        <Section title={t("moderation.account.you")}>
          <ListGroup>
            <ListRow
              icon="settings"
              title={t("moderation.account.settings")}
              subtitle={user.email}
              onPress={() => navigation.navigate("Settings")}
            />
          </ListGroup>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 76,
    alignItems: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.brandDeep,
  },
}));
