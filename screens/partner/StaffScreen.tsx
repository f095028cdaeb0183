import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListStaff } from "@/api/generated/staff/staff";
import { StaffInvitationRow } from "@/components/staff/StaffInvitationRow";
import { StaffMemberRow } from "@/components/staff/StaffMemberRow";
import {
  ActionBar,
  Button,
  EmptyState,
  ListGroup,
  QueryView,
  Section,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function StaffScreen({ navigation }: RootScreenProps<"Staff">): ReactElement {
  const { t } = useTranslation();
  const staff = useListStaff();
  return (
    <StackScreen title={t("staff.title")}>
      <QueryView query={staff} skeleton={<SkeletonList shape="person" />}>
        {({ members, invitations }) =>
          members.length === 1 && invitations.length === 0 ? (
            <EmptyState
              icon="people"
              title={t("staff.emptyTitle")}
              message={t("staff.emptyMessage")}
            />
          ) : (
            <>
              <Section title={t("staff.members")}>
                <ListGroup>
                  {members.map((member) => (
                    <StaffMemberRow
                      key={member.userId}
                      member={member}
                      onOwnershipTransferred={navigation.goBack}
                    />
                  ))}
                </ListGroup>
              </Section>
              {invitations.length > 0 && (
                <Section title={t("staff.invitations")}>
                  <ListGroup>
                    {invitations.map((invitation) => (
                      <StaffInvitationRow key={invitation.id} invitation={invitation} />
                    ))}
                  </ListGroup>
                </Section>
              )}
            </>
          )
        }
      </QueryView>
      <ActionBar>
        <Button
          label={t("staff.invite.title")}
          onPress={() => navigation.navigate("InviteStaff")}
        />
      </ActionBar>
    </StackScreen>
  );
}
