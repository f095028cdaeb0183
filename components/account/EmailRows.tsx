import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSendEmailCode } from "@/api/generated/account/account";
import { ListGroup, ListRow } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";

/** A group with the account's email and, until it is confirmed, a row that confirms it. */
export function EmailRows({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, emailConfirmed } = useCurrentUser();
  const sendCode = useSendEmailCode({
    mutation: { onSuccess: () => navigation.navigate("ConfirmEmail") },
  });
  return (
    <ListGroup>
      {!emailConfirmed && (
        <ListRow
          icon="mail-unread"
          title={t("account.email.confirm")}
          subtitle={t(sendCode.isPending ? "account.email.sending" : "account.email.confirmHint")}
          isDisabled={sendCode.isPending}
          onPress={() => sendCode.mutate()}
        />
      )}
      <ListRow
        icon={emailConfirmed ? "mail" : "create"}
        title={t(emailConfirmed ? "account.email.confirmed" : "account.email.change")}
        subtitle={email}
        onPress={() => navigation.navigate("ChangeEmail")}
      />
      {children}
    </ListGroup>
  );
}
