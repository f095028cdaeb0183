import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TicketState, TicketView } from "@/api/generated/model";
import { Byline } from "@/components/community/Byline";
import { Card, Column, Row, Tag, Text } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";

export const MAX_TICKET_MESSAGE_LENGTH = 2000;

const STATE_TONES: Record<TicketState, Tone> = {
  open: "accent",
  answered: "success",
  closed: "neutral",
};

function TicketHeader({ ticket }: { ticket: TicketView }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="overline" color="accent">
        {formatDateTime(ticket.createdAt)}
      </Text>
      <Tag label={t(`help.ticket.states.${ticket.state}`)} tone={STATE_TONES[ticket.state]} />
    </Row>
  );
}

interface TicketRowProps {
  ticket: TicketView;
  /** Replaces the row of the date and the state. */
  header?: ReactNode;
  onPress: () => void;
}

/** A ticket in a list, with the start of its latest message. */
export function TicketRow({ ticket, header, onPress }: TicketRowProps): ReactElement {
  return (
    <Card onPress={onPress}>
      {header ?? <TicketHeader ticket={ticket} />}
      <Column gap="xs">
        <Text variant="titleSmall">{ticket.subject}</Text>
        <Text color="textSecondary" numberOfLines={2}>
          {ticket.answer ?? ticket.body}
        </Text>
      </Column>
    </Card>
  );
}

/** A ticket's question, and its answer once there is one. */
export function TicketMessages({ ticket }: { ticket: TicketView }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TicketHeader ticket={ticket} />
        <Text variant="title" role="heading">
          {ticket.subject}
        </Text>
        <Text selectable>{ticket.body}</Text>
      </Card>
      {ticket.answeredAt !== null && (
        <Card>
          <Byline
            isModerator
            name={t("community.post.moderatorName")}
            createdAt={ticket.answeredAt}
          />
          <Text selectable>{ticket.answer}</Text>
        </Card>
      )}
    </>
  );
}
