import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ExperienceDetail } from "@/api/generated/model";
import { useRequestAccess } from "@/api/generated/requests/requests";
import { RequestStatusTag } from "@/components/discovery/RequestStatusTag";
import { useAnnounceRequest } from "@/components/discovery/useAnnounceRequest";
import { useCapacityText } from "@/components/discovery/useCapacityText";
import { ActionBar, Button, Column, Row, Text } from "@/components/ui";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getRequestStatus, isExperienceOpen } from "@/utils/requestStatus";

interface DetailActionBarProps {
  detail: ExperienceDetail;
  isRefetching: boolean;
}

function RequestButton({ detail, isRefetching }: DetailActionBarProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestAccess = useRequestAccess({ mutation: { onSuccess: useAnnounceRequest() } });
  return (
    <Button
      label={t(`discovery.detail.${detail.isWaitlistOnly ? "joinWaitlist" : "requestAccess"}`)}
      isBusy={requestAccess.isPending || (requestAccess.isSuccess && isRefetching)}
      isDisabled={isOffline}
      onPress={() => requestAccess.mutate({ experienceId: detail.id })}
      style={styles.button}
    />
  );
}

function MainAction(props: DetailActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canRequest, request, state } = props.detail;
  if (canRequest) return <RequestButton {...props} />;
  if (!request) return null;

  const status = getRequestStatus(request, state);
  if (status === "confirmed" || status === "attended") {
    return (
      <Button
        label={t("discovery.detail.openBrief")}
        onPress={() => navigation.navigate("Brief", { requestId: request.id })}
        style={styles.button}
      />
    );
  }
  return <RequestStatusTag status={status} waitlistPos={request.waitlistPos} />;
}

export function DetailActionBar(props: DetailActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { detail } = props;
  const isOffline = useIsOffline();
  const capacityText = useCapacityText(detail);
  const isOpen = isExperienceOpen(detail.state);
  return (
    <ActionBar>
      {isOffline && detail.canRequest && <Text variant="metadata">{t("errors.offline")}</Text>}
      <Row justify="space-between" isWrapping>
        <Column gap="none" style={styles.capacity}>
          <Text variant="metadata">
            {t("discovery.detail.confirmedOf", {
              confirmed: detail.confirmedCount,
              capacity: detail.capacity,
            })}
          </Text>
          <Text variant="header">{isOpen ? capacityText : t("discovery.capacity.closed")}</Text>
        </Column>
        <MainAction {...props} />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  capacity: { flexGrow: 1, flexBasis: 110 },
  button: { flexGrow: 1 },
});
