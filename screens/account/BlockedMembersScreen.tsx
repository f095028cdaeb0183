import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useListBlockedMembersInfinite,
  useUnblockMember,
} from "@/api/generated/community/community";
import type { CommunityMember } from "@/api/generated/model";
import {
  Avatar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import type { RootScreenProps } from "@/navigation/types";

function BlockedMemberRow({ member }: { member: CommunityMember }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const name = member.displayName;
  const unblocking = useUnblockMember({
    mutation: { onSuccess: () => showToast(t("community.blocked.done", { name }), "success") },
  });
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar image={member.photo} name={name} />}
        title={name}
        subtitle={member.cityName}
        trailing={
          <Button
            variant="outline"
            size="medium"
            label={t("community.blocked.unblock")}
            accessibilityLabel={t("community.blocked.unblockMember", { name })}
            isBusy={unblocking.isPending}
            onPress={() => unblocking.mutate({ memberId: member.id })}
          />
        }
      />
    </ListGroup>
  );
}

export function BlockedMembersScreen({
  navigation,
}: RootScreenProps<"BlockedMembers">): ReactElement {
  const { t } = useTranslation();
  const members = useListBlockedMembersInfinite();
  return (
    <StackScreen title={t("community.blocked.title")}>
      <PagedList
        query={members}
        renderItem={(member) => <BlockedMemberRow member={member} />}
        skeleton={<SkeletonList shape="person" />}
        empty={
          <EmptyState
            icon="happy"
            title={t("community.blocked.emptyTitle")}
            message={t("community.blocked.emptyMessage")}
            action={{
              label: t("community.blocked.emptyAction"),
              onPress: () => navigation.popTo("CreatorTabs", { screen: "Community" }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
