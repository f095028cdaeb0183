import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExperienceDetail, OwnRequest } from "@/api/generated/model";
import { REQUEST_STATUS_STYLES } from "@/components/discovery/RequestStatusTag";
import { BrandCard, Icon, Notice } from "@/components/ui";
import { getRequestStatus } from "@/utils/requestStatus";

interface RequestStatusPanelProps {
  detail: ExperienceDetail;
  request: OwnRequest;
}

/** Where the creator's request stands, and what happens next. */
export function RequestStatusPanel({ detail, request }: RequestStatusPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getRequestStatus(request, detail.state);
  const { tone, icon } = REQUEST_STATUS_STYLES[status];
  const values = { name: detail.partnerName, position: request.waitlistPos };
  const title = t(`discovery.status.${status}.title`, values);
  const message =
    status === "requested" && detail.spotsLeft === 0
      ? t("discovery.detail.fullForNow", values)
      : t(`discovery.status.${status}.message`, values);

  if (status === "confirmed") {
    return (
      <BrandCard
        title={title}
        subtitle={message}
        leading={<Icon name={icon} size={30} color="primary" />}
      />
    );
  }
  const ratingAction = {
    label: t("attendee.rating.open"),
    onPress: () => navigation.navigate("Rating", { requestId: request.id }),
  };
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={title}
      message={message}
      action={status === "no_show" ? ratingAction : undefined}
    />
  );
}
