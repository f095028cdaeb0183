import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportReason } from "@/api/generated/model";
import { reportPost } from "@/api/generated/reports/reports";
import { ReportForm } from "@/components/community/ReportForm";
import { StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

const REASONS: ReportReason[] = ["harassment", "spam", "payment_offer", "inappropriate", "other"];

export function ReportPostScreen({ route }: RootScreenProps<"ReportPost">): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("community.report.postTitle")}>
      <ReportForm
        intro={t("community.report.postIntro")}
        reasons={REASONS}
        sendReport={(body) => reportPost(route.params.postId, body)}
      />
    </StackScreen>
  );
}
