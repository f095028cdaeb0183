import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OwnRequest } from "@/api/generated/model";
import { useWithdrawRequest } from "@/api/generated/requests/requests";
import { Button, ConfirmSheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useToast } from "@/context/ToastContext";
import { useIsOffline } from "@/hooks/useIsOffline";

export function WithdrawButton({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawal = useWithdrawRequest({
    mutation: {
      onSuccess: () => {
        setIsSheetOpen(false);
        showToast(t("discovery.toast.withdrawn"), "success");
      },
    },
  });
  const state =
    request.state === "confirmed" || request.state === "waitlisted" ? request.state : "requested";
  return (
    <>
      <Button
        label={t(`discovery.withdraw.${state}.action`)}
        variant="text"
        size="medium"
        style={styles.button}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`discovery.withdraw.${state}.title`)}
        message={t(`discovery.withdraw.${state}.message`)}
        confirmLabel={t("discovery.withdraw.confirm")}
        cancelLabel={t("discovery.withdraw.cancel")}
        isDestructive
        isBusy={withdrawal.isPending}
        onConfirm={() => withdrawal.mutate({ requestId: request.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
