import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberDetail } from "@/api/generated/model";
import {
  reinstateMember,
  suspendMember,
  useGetMember,
  useListModeratorActionsInfinite,
} from "@/api/generated/moderation/moderation";
import { ActionLogCard } from "@/components/moderation/ActionLogCard";
import { MemberProfile } from "@/components/moderation/MemberProfile";
import { getMemberName } from "@/components/moderation/MemberRow";
import { ReasonSheet, type Decision } from "@/components/moderation/ReasonSheet";
import {
  ActionBar,
  Button,
  PagedList,
  QueryView,
  Section,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

function getMemberKind({ role, memberRole }: MemberDetail): "creator" | "owner" | "staff" {
  if (role === "creator") return "creator";
  return memberRole === "owner" ? "owner" : "staff";
}

function StatusActionBar({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  // The decision is kept in state, so that a live update cannot reverse an open sheet.
  const [decision, setDecision] = useState<Decision | null>(null);
  const name = getMemberName(member);
  const availableDecision: Decision = member.canSuspend
    ? {
        title: t("moderation.member.suspendTitle", { name }),
        message: t(`moderation.member.suspendMessages.${getMemberKind(member)}`),
        confirmLabel: t("moderation.member.confirmSuspend"),
        successText: t("moderation.member.suspended"),
        isDestructive: true,
        sendDecision: (body) => suspendMember(member.id, body),
      }
    : {
        title: t("moderation.member.reinstateTitle", { name }),
        message: t("moderation.member.reinstateMessage"),
        confirmLabel: t("moderation.member.confirmReinstate"),
        successText: t("moderation.member.reinstated"),
        sendDecision: (body) => reinstateMember(member.id, body),
      };

  return (
    <ActionBar>
      <Button
        label={t(`moderation.member.${member.canSuspend ? "suspend" : "reinstate"}`)}
        variant={member.canSuspend ? "outline" : "primary"}
        onPress={() => setDecision(availableDecision)}
      />
      {decision && <ReasonSheet decision={decision} onClose={() => setDecision(null)} />}
    </ActionBar>
  );
}

export function MemberScreen({ route }: RootScreenProps<"Member">): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useGetMember(memberId);
  const actions = useListModeratorActionsInfinite({ memberId });

  return (
    <StackScreen title={t("moderation.member.title")}>
      <QueryView query={query} layout="custom" skeleton={<SkeletonList shape="person" count={2} />}>
        {(member) => (
          <>
            <PagedList
              query={actions}
              onRefresh={() => Promise.all([query.refetch(), actions.refetch()])}
              header={
                <>
                  <MemberProfile member={member} />
                  <Section title={t("moderation.member.history")} />
                </>
              }
              renderItem={(entry) => <ActionLogCard entry={{ ...entry, member: null }} />}
              skeleton={<SkeletonList shape="text" count={1} />}
              empty={<Text color="textSecondary">{t("moderation.member.noHistory")}</Text>}
            />
            {(member.canSuspend || member.canReinstate) && <StatusActionBar member={member} />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
