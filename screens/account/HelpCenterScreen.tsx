import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListTicketsInfinite } from "@/api/generated/tickets/tickets";
import { FaqList } from "@/components/help/FaqList";
import { TicketRow } from "@/components/help/TicketCards";
import {
  ActionBar,
  Button,
  ChipSelect,
  EmptyState,
  PagedList,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

const SECTIONS = ["questions", "tickets"] as const;

export function HelpCenterScreen({ navigation }: RootScreenProps<"HelpCenter">): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("questions");
  const tickets = useListTicketsInfinite();

  return (
    <StackScreen
      title={t("help.title")}
      toolbar={
        <ChipSelect
          layout="fill"
          options={SECTIONS.map((value) => ({ value, label: t(`help.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === "questions" ? (
        <FaqList />
      ) : (
        <PagedList
          query={tickets}
          renderItem={(ticket) => (
            <TicketRow
              ticket={ticket}
              onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
            />
          )}
          skeleton={<SkeletonList shape="text" />}
          empty={
            <EmptyState
              icon="chatbubbles"
              title={t("help.ticket.emptyTitle")}
              message={t("help.ticket.emptyMessage")}
            />
          }
        />
      )}
      <ActionBar>
        <Button label={t("help.contact")} onPress={() => navigation.navigate("NewTicket")} />
      </ActionBar>
    </StackScreen>
  );
}
