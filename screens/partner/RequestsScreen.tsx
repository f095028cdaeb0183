import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui";

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t("common.appName")} />;
}
