import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getGetCalendarQueryKey, useSendNotice } from "@/api/generated/briefs/briefs";
import { AttendeeNotice, type AttendeeBrief } from "@/api/generated/model";
import { ChipSelect, ConfirmSheet, Section, Text } from "@/components/ui";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";

/** The three fixed notices that a creator can send the partner. */
export function NoticePicker({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const noticeUpdate = useSendNotice({
    mutation: { onSuccess: useAwaitedRefetch(getGetCalendarQueryKey()) },
  });
  const options = Object.values(AttendeeNotice).map((value) => ({
    value,
    label: t(`attendee.notices.options.${value}`),
  }));

  function sendNotice(notice: AttendeeNotice): void {
    noticeUpdate.mutate(
      { requestId: brief.id, data: { notice } },
      { onSuccess: () => setIsConfirming(false) },
    );
  }

  function selectNotice(notice: AttendeeNotice): void {
    if (notice === brief.notice) return;
    if (notice === "cannot_attend") setIsConfirming(true);
    else sendNotice(notice);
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
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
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
