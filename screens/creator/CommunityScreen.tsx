import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewPostButton, PostList } from "@/components/community/PostList";
import { TabScreen } from "@/components/ui";

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen
      overline={t("community.overline")}
      title={t("common.tabs.community")}
      actions={<NewPostButton />}
    >
      <PostList />
    </TabScreen>
  );
}
