import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetTicket } from "@/api/generated/tickets/tickets";
import { TicketMessages } from "@/components/help/TicketCards";
import { Button, Notice, QueryView, SkeletonList, StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function TicketScreen({ navigation, route }: RootScreenProps<"Ticket">): ReactElement {
  const { t } = useTranslation();
  const query = useGetTicket(route.params.ticketId);
  return (
    <StackScreen title={t("help.ticket.title")}>
      <QueryView query={query} skeleton={<SkeletonList shape="text" count={2} />}>
        {(ticket) => (
          <>
            <TicketMessages ticket={ticket} />
            {ticket.state === "open" ? (
              <Notice
                icon="time"
                title={t("help.ticket.waitingTitle")}
                message={t("help.ticket.waitingMessage")}
              />
            ) : (
              <Button
                variant="outline"
                label={t("help.ticket.askAgain")}
                onPress={() => navigation.replace("NewTicket")}
              />
            )}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
