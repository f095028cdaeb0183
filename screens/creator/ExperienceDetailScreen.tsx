import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetExperienceDetail } from "@/api/generated/discovery/discovery";
import { ConfirmationCelebration } from "@/components/discovery/ConfirmationCelebration";
import { CoverScreen } from "@/components/discovery/CoverScreen";
import { DetailActionBar } from "@/components/discovery/DetailActionBar";
import { DetailSections } from "@/components/discovery/DetailSections";
import { PartnerRow } from "@/components/discovery/PartnerRow";
import { RequestStatusPanel } from "@/components/discovery/RequestStatusPanel";
import { WithdrawButton } from "@/components/discovery/WithdrawButton";
import {
  Column,
  IconButton,
  Notice,
  ScrollBody,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import { isNotFoundError } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryView";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";
import { isExperienceOpen } from "@/utils/requestStatus";

export function ExperienceDetailScreen({
  navigation,
  route,
}: RootScreenProps<"ExperienceDetail">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormatters();
  const { experienceId } = route.params;
  const query = useGetExperienceDetail(experienceId);
  useScheduledRefetch(query);

  const detail = query.data;
  if (!detail || isNotFoundError(query.error)) {
    return (
      <StackScreen title={t("discovery.detail.title")}>
        <ScrollBody>
          <QueryFallback query={query} skeleton={<SkeletonList shape="cover" count={1} />} />
        </ScrollBody>
      </StackScreen>
    );
  }

  const { request } = detail;
  return (
    <CoverScreen
      title={detail.title}
      cover={detail.cover}
      action={
        <IconButton
          icon="flag"
          variant="overlay"
          label={t("discovery.detail.report")}
          onPress={() => navigation.navigate("ReportExperience", { experienceId })}
        />
      }
      footer={<DetailActionBar detail={detail} isRefetching={query.isFetching} />}
      onRefresh={query.refetch}
    >
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {formatDateTimeRange(detail.startAt, detail.endAt, detail.timeZone)}
        </Text>
        <Text variant="display" role="heading">
          {detail.title}
        </Text>
      </Column>
      <PartnerRow detail={detail} />
      {request && <RequestStatusPanel detail={detail} request={request} />}
      {request && detail.canWithdraw && <WithdrawButton request={request} />}
      {detail.canRequest && detail.isConfirmationFinal && (
        <Notice icon="lock-closed" message={t("discovery.detail.finalWarning")} />
      )}
      <Text>{detail.description}</Text>
      <DetailSections detail={detail} />
      {request?.state === "confirmed" && isExperienceOpen(detail.state) && (
        <ConfirmationCelebration detail={detail} requestId={request.id} />
      )}
    </CoverScreen>
  );
}
