import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useGetInvitationCount,
  useListInvitationsInfinite,
} from "@/api/generated/invitations/invitations";
import type { InvitationCard } from "@/api/generated/model";
import { PushPermissionBanner } from "@/components/activity/PushPermissionBanner";
import { InvitationListItem } from "@/components/discovery/InvitationListItem";
import { useCachedDetails } from "@/components/discovery/useCachedDetails";
import { EmptyState, IconButton, PagedList, SkeletonList, TabScreen, Text } from "@/components/ui";
import { useIsOffline } from "@/hooks/useIsOffline";

function renderInvitation(invitation: InvitationCard): ReactElement {
  return <InvitationListItem key={invitation.id} invitation={invitation} />;
}

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const invitations = useListInvitationsInfinite();
  const countQuery = useGetInvitationCount();
  useCachedDetails(invitations);

  const count = countQuery.data?.count ?? 0;

  return (
    <TabScreen
      overline={
        count > 0
          ? t("discovery.invitations.waiting", { count })
          : t("discovery.invitations.private")
      }
      title={t("common.tabs.invitations")}
      actions={
        <IconButton
          icon="ticket"
          label={t("discovery.requests.title")}
          onPress={() => navigation.navigate("MyRequests")}
        />
      }
      toolbar={isOffline && count > 0 && <Text variant="metadata">{t("errors.offline")}</Text>}
    >
      <PagedList
        query={invitations}
        onRefresh={() => Promise.all([invitations.refetch(), countQuery.refetch()])}
        header={<PushPermissionBanner />}
        renderItem={renderInvitation}
        skeleton={<SkeletonList shape="cover" count={2} />}
        empty={
          <EmptyState
            icon="mail-open"
            title={t("discovery.invitations.empty.title")}
            message={t("discovery.invitations.empty.message")}
            action={{
              label: t("discovery.browseFeed"),
              onPress: () => navigation.navigate("CreatorTabs", { screen: "Feed" }),
            }}
          />
        }
      />
    </TabScreen>
  );
}
