import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AttendeeBrief } from "@/api/generated/model";
import { AttendanceTag } from "@/components/attendance/AttendanceTag";
import { DeliverableTag } from "@/components/deliverables/DeliverableTag";
import { ExperienceRow, Tag } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

function BriefTag({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  if (brief.attendance === "no_show") {
    return <AttendanceTag attendance={brief.attendance} />;
  }
  if (brief.deliverable && !brief.canCheckIn) {
    return <DeliverableTag deliverable={brief.deliverable} timeZone={brief.timeZone} />;
  }
  return <Tag label={t("attendee.calendar.confirmed")} tone="success" />;
}

interface BriefRowProps {
  brief: AttendeeBrief;
  isDateShown: boolean;
}

export function BriefRow({ brief, isDateShown }: BriefRowProps): ReactElement {
  const { formatDateTime, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const tag = <BriefTag brief={brief} />;
  const { startAt, endAt, timeZone } = brief;
  return (
    <ExperienceRow
      image={brief.cover}
      overline={
        isDateShown ? formatDateTime(startAt, timeZone) : formatTimeRange(startAt, endAt, timeZone)
      }
      title={brief.title}
      metadata={[brief.partnerName]}
      trailing={!isNarrowScreen && tag}
      footer={isNarrowScreen && tag}
      onPress={() => navigation.navigate("Brief", { requestId: brief.id })}
    />
  );
}
