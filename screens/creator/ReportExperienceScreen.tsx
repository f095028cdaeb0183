import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportReason } from "@/api/generated/model";
import { reportExperience } from "@/api/generated/reports/reports";
import { ReportForm } from "@/components/community/ReportForm";
import { StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

const REASONS: ReportReason[] = [
  "payment_offer",
  "contact_details",
  "misleading",
  "inappropriate",
  "other",
];

export function ReportExperienceScreen({
  route,
}: RootScreenProps<"ReportExperience">): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("community.report.experienceTitle")}>
      <ReportForm
        intro={t("community.report.experienceIntro")}
        reasons={REASONS}
        sendReport={(body) => reportExperience(route.params.experienceId, body)}
      />
    </StackScreen>
  );
}
