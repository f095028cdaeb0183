import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AttendeeBrief, BriefStep } from "@/api/generated/model";
import { BrandCard } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface NextStepCardProps {
  brief: AttendeeBrief;
  step: BriefStep;
}

export function NextStepCard({ brief, step }: NextStepCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isArrivalStep = step === "attend" || step === "check_in";
  const countdown = formatCountdown(isArrivalStep ? brief.startAt : brief.editDeadline, now);
  const arrivalText = t("attendee.calendar.arrive", {
    range: formatTimeRange(brief.startAt, brief.arrivalEndsAt, brief.timeZone),
  });
  return (
    <BrandCard
      overline={t(`attendee.calendar.steps.${step}`, { countdown })}
      title={brief.title}
      subtitle={joinMetadata(isArrivalStep && arrivalText, brief.partnerName)}
      onPress={() =>
        navigation.navigate(isArrivalStep ? "Brief" : "Deliverables", { requestId: brief.id })
      }
    />
  );
}
