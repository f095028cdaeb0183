import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/Sheet";

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Asks whether to discard input that has not been saved. */
export function DiscardChangesSheet({
  isOpen,
  onDiscard,
  onKeepEditing,
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onKeepEditing}
      title={t("common.unsavedChanges.title")}
      message={t("common.unsavedChanges.message")}
      confirmLabel={t("common.unsavedChanges.discard")}
      cancelLabel={t("common.unsavedChanges.keepEditing")}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
