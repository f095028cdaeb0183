import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getGetCalendarQueryKey, useSendNotice } from "@/api/generated/briefs/briefs";
import { useGetExperienceDetail } from "@/api/generated/discovery/discovery";
import { AttendeeNotice, type AttendeeBrief } from "@/api/generated/model";
import { WithdrawSheet } from "@/components/discovery/WithdrawSheet";
import { ChipSelect, ConfirmSheet, Section, Text } from "@/components/ui";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";

/**
 * The three fixed notices that a creator can send the partner. While withdrawal is open, it takes
 * the place of `cannot_attend`, because it frees the spot at no cost to the score.
 */
export function NoticePicker({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = useGetExperienceDetail(brief.experienceId);
  useScheduledRefetch(detail);
  const [openSheet, setOpenSheet] = useState<"withdrawal" | "notice">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const noticeUpdate = useSendNotice({
    mutation: { onSuccess: useAwaitedRefetch(getGetCalendarQueryKey()) },
  });
  const options = Object.values(AttendeeNotice).map((value) => ({
    value,
    label: t(`attendee.notices.options.${value}`),
  }));

  function sendNotice(notice: AttendeeNotice): void {
    noticeUpdate.mutate({ requestId: brief.id, data: { notice } }, { onSuccess: closeSheet });
  }

  function selectNotice(notice: AttendeeNotice): void {
    if (notice === brief.notice) return;
    if (notice !== "cannot_attend") sendNotice(notice);
    else setOpenSheet(detail.data?.canWithdraw ? "withdrawal" : "notice");
  }

  return (
    <Section title={t("attendee.notices.title")}>
      <ChipSelect
        layout="wrap"
        options={options}
        value={noticeUpdate.isPending ? noticeUpdate.variables.data.notice : brief.notice}
        isDisabled={noticeUpdate.isPending}
        onChange={selectNotice}
      />
      {brief.notice && (
        <Text variant="metadata" aria-live="polite">
          {t(`attendee.notices.sent.${brief.notice}`, { partner: brief.partnerName })}
        </Text>
      )}
      <WithdrawSheet
        requestId={brief.id}
        state="confirmed"
        isOpen={openSheet === "withdrawal"}
        onClose={closeSheet}
        onWithdrawn={navigation.goBack}
      />
      <ConfirmSheet
        isOpen={openSheet === "notice"}
        onClose={closeSheet}
        title={t("attendee.notices.confirm.title")}
        message={t("attendee.notices.confirm.message", { partner: brief.partnerName })}
        confirmLabel={t("attendee.notices.confirm.action")}
        isDestructive
        isBusy={noticeUpdate.isPending}
        onConfirm={() => sendNotice("cannot_attend")}
      />
    </Section>
  );
}
