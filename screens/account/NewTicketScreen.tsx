import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateTicket } from "@/api/generated/tickets/tickets";
import { MAX_TICKET_MESSAGE_LENGTH } from "@/components/help/TicketCards";
import { Button, FormBody, StackScreen, Text, TextField } from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

const MAX_SUBJECT_LENGTH = 120;

export function NewTicketScreen({ navigation }: RootScreenProps<"NewTicket">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({ defaultValues: { subject: "", body: "" } });
  const showFieldErrors = useServerFieldErrors(form);
  const creation = useCreateTicket();

  const submitForm = form.handleSubmit((values) =>
    creation.mutate(
      { data: { idempotencyKey, ...values } },
      {
        onError: showFieldErrors,
        onSuccess: (ticket) => {
          showToast(t("help.newTicket.done"), "success");
          navigation.replace("Ticket", { ticketId: ticket.id });
        },
      },
    ),
  );

  return (
    <StackScreen title={t("help.contact")}>
      <FormBody
        control={form.control}
        isGuarded={!creation.isPending && !creation.isSuccess}
        footer={
          <Button
            label={t("help.newTicket.submit")}
            isBusy={creation.isPending}
            onPress={submitForm}
          />
        }
      >
        <Text color="textSecondary">{t("help.newTicket.intro")}</Text>
        <TextField
          isRequired
          control={form.control}
          name="subject"
          label={t("help.newTicket.subject")}
          maxLength={MAX_SUBJECT_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("body")}
        />
        <TextField
          isRequired
          multiline
          control={form.control}
          name="body"
          label={t("help.newTicket.body")}
          placeholder={t("help.newTicket.bodyPlaceholder")}
          hint={t("help.newTicket.bodyHint")}
          maxLength={MAX_TICKET_MESSAGE_LENGTH}
        />
      </FormBody>
    </StackScreen>
  );
}
