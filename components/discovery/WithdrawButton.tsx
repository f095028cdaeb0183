import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OwnRequest } from "@/api/generated/model";
import { WithdrawSheet } from "@/components/discovery/WithdrawSheet";
import { Button } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsOffline } from "@/hooks/useIsOffline";

export function WithdrawButton({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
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
      <WithdrawSheet
        requestId={request.id}
        state={state}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        onWithdrawn={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
