import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DeliverableState, DeliverableStatus } from "@/api/generated/model";
import { Tag } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";

const STATE_TONES: Record<DeliverableState, Tone> = {
  due: "neutral",
  submitted: "accent",
  accepted: "success",
  rejected: "error",
};

interface DeliverableTagProps {
  deliverable: DeliverableStatus;
  timeZone: string;
}

export function DeliverableTag({ deliverable, timeZone }: DeliverableTagProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { state, isMissed, dueAt } = deliverable;
  const label = t(`attendee.deliverable.states.${isMissed ? "missed" : state}`, {
    weekday: formatWeekday(dueAt, timeZone),
  });
  return <Tag label={label} tone={STATE_TONES[state]} />;
}
