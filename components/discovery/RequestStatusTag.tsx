import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import type { RequestStatus } from "@/utils/requestStatus";

export const REQUEST_STATUS_STYLES: Record<RequestStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: "accent", icon: "time" },
  waitlisted: { tone: "accent", icon: "hourglass" },
  confirmed: { tone: "success", icon: "checkmark-circle" },
  attended: { tone: "success", icon: "checkmark-done-circle" },
  declined: { tone: "neutral", icon: "remove-circle" },
  released: { tone: "neutral", icon: "remove-circle" },
  expired: { tone: "neutral", icon: "time" },
  withdrawn: { tone: "neutral", icon: "arrow-undo" },
  no_show: { tone: "error", icon: "alert-circle" },
  cancelled: { tone: "error", icon: "close-circle" },
};

interface RequestStatusTagProps {
  status: RequestStatus;
  waitlistPos?: number | null;
  isOnImage?: boolean;
}

export function RequestStatusTag({
  status,
  waitlistPos,
  isOnImage = false,
}: RequestStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = REQUEST_STATUS_STYLES[status];
  const label =
    status === "waitlisted" && waitlistPos
      ? t("discovery.waitlistPosition", { position: waitlistPos })
      : t(`discovery.status.${status}.label`);
  return <Tag label={label} icon={icon} tone={isOnImage ? "overlay" : tone} />;
}
