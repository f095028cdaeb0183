import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getGetCalendarQueryKey, useRecordCheckIn } from "@/api/generated/briefs/briefs";
import type { AttendeeBrief } from "@/api/generated/model";
import { ActionBar, Button, Celebration, Text } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOffline } from "@/hooks/useIsOffline";

/** The brief's one action: the check-in, then the deliverable, then the rating. */
export function BriefActionBar({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const checkIn = useRecordCheckIn({
    mutation: { onSuccess: useAwaitedRefetch(getGetCalendarQueryKey()) },
  });
  const { id: requestId, deliverable, timeZone } = brief;

  function getCheckInCaption(): string {
    if (isOffline) return t("attendee.checkIn.offline");
    if (brief.canCheckIn) {
      return t("attendee.checkIn.openUntil", { time: formatTime(brief.endAt, timeZone) });
    }
    if (brief.attendance) return t("attendee.checkIn.markedPresent");
    return t("attendee.checkIn.opensAt", { time: formatDateTime(brief.checkInOpensAt, timeZone) });
  }

  function getAction(): ButtonProps & { caption?: string } {
    if (brief.canCheckIn || !deliverable) {
      return {
        caption: getCheckInCaption(),
        label: t("attendee.checkIn.action"),
        isDisabled: isOffline || !brief.canCheckIn,
        isBusy: checkIn.isPending,
        onPress: () => checkIn.mutate({ requestId }),
      };
    }
    const openDeliverable = (): void => navigation.navigate("Deliverables", { requestId });
    if (brief.nextStep) {
      return {
        caption: t("attendee.brief.due", { time: formatDateTime(brief.editDeadline, timeZone) }),
        label: t(
          deliverable.state === "due" ? "attendee.deliverable.title" : "attendee.deliverable.fix",
        ),
        onPress: openDeliverable,
      };
    }
    if (brief.isRated) {
      const onPress = (): void => navigation.navigate("Rating", { requestId });
      return { label: t("attendee.rating.open"), variant: "outline", onPress };
    }
    return { label: t("attendee.deliverable.open"), variant: "outline", onPress: openDeliverable };
  }

  const { caption, ...buttonProps } = getAction();
  const { checkInAt, checkInResult } = checkIn.data ?? {};
  const result = checkInResult === "late" ? "late" : "on_time";
  return (
    <ActionBar>
      {caption && (
        <Text variant="metadata" align="center">
          {caption}
        </Text>
      )}
      <Button {...buttonProps} />
      {checkInAt && (
        <Celebration
          isOpen
          onClose={checkIn.reset}
          icon={result === "late" ? "time" : "checkmark"}
          title={t(`attendee.checkIn.results.${result}.title`)}
          message={t(`attendee.checkIn.results.${result}.message`, {
            time: formatTime(checkInAt, timeZone),
            partner: brief.partnerName,
          })}
        />
      )}
    </ActionBar>
  );
}
