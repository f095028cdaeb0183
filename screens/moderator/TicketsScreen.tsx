import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TicketState, type QueuedTicket } from "@/api/generated/model";
import { useListQueuedTicketsInfinite } from "@/api/generated/tickets/tickets";
import { Byline } from "@/components/community/Byline";
import { TicketRow } from "@/components/help/TicketCards";
import { getMemberName } from "@/components/moderation/MemberRow";
import { useTabCounts } from "@/components/moderation/queueCounts";
import { ChipSelect, EmptyState, PagedList, SkeletonList, TabScreen } from "@/components/ui";
import { appendCount } from "@/utils/text";

function QueuedTicketRow({ ticket }: { ticket: QueuedTicket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author } = ticket;
  return (
    <TicketRow
      ticket={ticket}
      header={
        <Byline
          name={getMemberName(author)}
          photo={author.photo}
          detail={t(`moderation.roles.${author.role}`)}
          createdAt={ticket.createdAt}
        />
      }
      onPress={() => navigation.navigate("TicketReview", { ticketId: ticket.id })}
    />
  );
}

export function TicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<TicketState>("open");
  const tickets = useListQueuedTicketsInfinite({ state });
  const openCount = useTabCounts()?.tickets;
  const options = Object.values(TicketState).map((value) => ({
    value,
    label: appendCount(
      t(`moderation.tickets.filters.${value}`),
      value === "open" ? openCount : undefined,
    ),
  }));

  return (
    <TabScreen
      overline={t("moderation.overline")}
      title={t("common.tabs.tickets")}
      toolbar={<ChipSelect options={options} value={state} onChange={setState} />}
    >
      <PagedList
        key={state}
        query={tickets}
        renderItem={(ticket) => <QueuedTicketRow ticket={ticket} />}
        skeleton={<SkeletonList shape="person" />}
        empty={
          <EmptyState
            icon="chatbubbles"
            title={t(`moderation.tickets.empty.${state}.title`)}
            message={t(`moderation.tickets.empty.${state}.message`)}
          />
        }
      />
    </TabScreen>
  );
}
