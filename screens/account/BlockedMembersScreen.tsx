import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  useListBlockedMembersInfinite,
  useUnblockMember,
} from "@/api/generated/community/community";
import type { CommunityMember } from "@/api/generated/model";
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  PagedList,
  Row,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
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
    <Card>
      <Row isWrapping>
        <Row style={styles.member}>
          <Avatar image={member.photo} name={name} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="metadata">{member.cityName}</Text>
          </Column>
        </Row>
        <Button
          variant="outline"
          size="medium"
          label={t("community.blocked.unblock")}
          accessibilityLabel={t("community.blocked.unblockMember", { name })}
          isBusy={unblocking.isPending}
          onPress={() => unblocking.mutate({ memberId: member.id })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

export function BlockedMembersScreen({
  navigation,
}: RootScreenProps<"BlockedMembers">): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const members = useListBlockedMembersInfinite();

  function openCommunity(): void {
    if (role === "moderator") navigation.replace("ModeratorCommunity");
    else navigation.popTo("CreatorTabs", { screen: "Community" });
  }

  return (
    <StackScreen title={t("community.blocked.title")}>
      <PagedList
        query={members}
        renderItem={(member) => <BlockedMemberRow key={member.id} member={member} />}
        skeleton={<SkeletonList shape="person" />}
        empty={
          <EmptyState
            icon="happy"
            title={t("community.blocked.emptyTitle")}
            message={t("community.blocked.emptyMessage")}
            action={{ label: t("community.blocked.emptyAction"), onPress: openCommunity }}
          />
        }
      />
    </StackScreen>
  );
}

// On a narrow screen the button wraps under the name and fills the line.
const styles = StyleSheet.create({
  member: { flexGrow: 100, flexBasis: 180 },
  button: { flexGrow: 1 },
});
