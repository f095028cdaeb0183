import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewPostButton, PostList } from "@/components/community/PostList";
import { StackScreen } from "@/components/ui";

export function ModeratorCommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.tabs.community")} actions={<NewPostButton />}>
      <PostList />
    </StackScreen>
  );
}
