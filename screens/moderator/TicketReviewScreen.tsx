import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { QueuedTicket } from "@/api/generated/model";
import {
  closeTicket,
  useAnswerTicket,
  useCloseTicket,
  useGetQueuedTicket,
} from "@/api/generated/tickets/tickets";
import { MAX_TICKET_MESSAGE_LENGTH, TicketMessages } from "@/components/help/TicketCards";
import { MemberRow } from "@/components/moderation/MemberRow";
import { ReasonSheet, type Decision } from "@/components/moderation/ReasonSheet";
import {
  ActionBar,
  Button,
  Column,
  FormBody,
  QueryView,
  ScrollBody,
  SkeletonList,
  StackScreen,
  TextField,
} from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

function OpenTicketBody({ ticket }: { ticket: QueuedTicket }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isClosing, setIsClosing] = useState(false);
  const form = useForm({ defaultValues: { answer: "" } });
  const answering = useAnswerTicket({
    mutation: {
      onSuccess: () => showToast(t("moderation.tickets.answered"), "success"),
      onError: useServerFieldErrors(form),
    },
  });
  const closure: Decision = {
    title: t("moderation.tickets.closeTitle"),
    message: t("moderation.tickets.closeMessage"),
    confirmLabel: t("moderation.tickets.close"),
    successText: t("moderation.tickets.closed"),
    sendDecision: (body) => closeTicket(ticket.id, body),
  };

  return (
    <FormBody
      control={form.control}
      footer={
        <Button
          label={t("moderation.tickets.sendAnswer")}
          isBusy={answering.isPending}
          onPress={form.handleSubmit((data) => answering.mutate({ ticketId: ticket.id, data }))}
        />
      }
    >
      <Column>
        <MemberRow member={ticket.author} />
        <TicketMessages ticket={ticket} />
      </Column>
      <TextField
        isRequired
        multiline
        control={form.control}
        name="answer"
        label={t("moderation.tickets.answer")}
        hint={t(`moderation.tickets.languageHints.${ticket.authorLanguage}`)}
        maxLength={MAX_TICKET_MESSAGE_LENGTH}
      />
      <Button
        variant="text"
        size="medium"
        label={t("moderation.tickets.closeUnanswered")}
        onPress={() => setIsClosing(true)}
      />
      {isClosing && <ReasonSheet decision={closure} onClose={() => setIsClosing(false)} />}
    </FormBody>
  );
}

interface AnsweredTicketBodyProps {
  ticket: QueuedTicket;
  onRefresh: () => Promise<unknown>;
}

function AnsweredTicketBody({ ticket, onRefresh }: AnsweredTicketBodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const closure = useCloseTicket();

  function submitClosure(): void {
    closure.mutate(
      { ticketId: ticket.id, data: {} },
      {
        onSuccess: () => {
          showToast(t("moderation.tickets.closed"), "success");
          navigation.goBack();
        },
      },
    );
  }

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <MemberRow member={ticket.author} />
        <TicketMessages ticket={ticket} />
      </ScrollBody>
      {ticket.state === "answered" && (
        <ActionBar>
          <Button
            label={t("moderation.tickets.close")}
            isBusy={closure.isPending}
            onPress={submitClosure}
          />
        </ActionBar>
      )}
    </>
  );
}

export function TicketReviewScreen({ route }: RootScreenProps<"TicketReview">): ReactElement {
  const { t } = useTranslation();
  const query = useGetQueuedTicket(route.params.ticketId);
  return (
    <StackScreen title={t("help.ticket.title")}>
      <QueryView query={query} layout="custom" skeleton={<SkeletonList shape="text" count={2} />}>
        {(ticket) =>
          ticket.state === "open" ? (
            <OpenTicketBody ticket={ticket} />
          ) : (
            <AnsweredTicketBody ticket={ticket} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
