import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet } from "@/components/ui";

interface DeleteDraftButtonProps {
  isBusy: boolean;
  onDelete: () => void;
}

export function DeleteDraftButton({ isBusy, onDelete }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("partner.editor.deleteDraft")}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("partner.editor.deleteTitle")}
        message={t("partner.editor.deleteMessage")}
        confirmLabel={t("common.actions.delete")}
        isDestructive
        isBusy={isBusy}
        onConfirm={onDelete}
      />
    </>
  );
}
