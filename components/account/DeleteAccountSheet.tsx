import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDeleteAccount } from "@/api/generated/account/account";
import type { Me } from "@/api/generated/model";
import { ConfirmSheet, TextField } from "@/components/ui";
import { useCurrentUser, useSession } from "@/context/SessionContext";
import { useToast } from "@/context/ToastContext";

const CONFIRMATION_WORD = "DELETE";

function getConsequenceKey({ role, memberRole }: Me): "creator" | "owner" | "other" {
  if (role === "creator") {
    return "creator";
  }
  return memberRole === "owner" ? "owner" : "other";
}

/** Open while it is mounted. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { clearSession } = useSession();
  const { showToast } = useToast();
  const { control } = useForm({ defaultValues: { confirmation: "" } });
  const confirmation = useWatch({ control, name: "confirmation" });
  const deletion = useDeleteAccount({
    mutation: {
      onSuccess: async () => {
        showToast(t("account.deletion.done"), "success");
        await clearSession();
      },
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t("account.deletion.title")}
      message={t(`account.deletion.consequences.${getConsequenceKey(user)}`)}
      confirmLabel={t("account.deletion.confirm")}
      isDestructive
      isBusy={deletion.isPending}
      isConfirmDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={() => deletion.mutate()}
    >
      <TextField
        control={control}
        name="confirmation"
        label={t("account.deletion.field", { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
