import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui";

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t("common.appName")} />;
}
