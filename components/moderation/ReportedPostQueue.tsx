import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportedPost } from "@/api/generated/model";
import {
  removePost,
  restorePost,
  useListReportedPostsInfinite,
} from "@/api/generated/reports/reports";
import { PostContent } from "@/components/community/PostContent";
import { ReasonSheet, type Decision } from "@/components/moderation/ReasonSheet";
import { EmptyReportQueue, ReportPanel } from "@/components/moderation/ReportParts";
import { Button, ButtonRow, Card, PagedList, SkeletonList, Tag } from "@/components/ui";

interface ReportedPostCardProps {
  post: ReportedPost;
  onDecide: (decision: Decision) => void;
}

function ReportedPostCard({ post, onDecide }: ReportedPostCardProps): ReactElement {
  const { t } = useTranslation();
  const restoration: Decision = {
    title: t("moderation.reports.posts.keepTitle"),
    message: t("moderation.reports.posts.keepMessage"),
    confirmLabel: t("moderation.reports.posts.keepConfirm"),
    successText: t("moderation.reports.posts.kept"),
    defaultReason: t("moderation.reports.keepReason"),
    sendDecision: (body) => restorePost(post.id, body),
  };
  const removal: Decision = {
    title: t("moderation.reports.posts.removeTitle"),
    message: t("moderation.reports.posts.removeMessage"),
    confirmLabel: t("moderation.reports.posts.removeConfirm"),
    successText: t("moderation.reports.posts.removed"),
    isDestructive: true,
    sendDecision: (body) => removePost(post.id, body),
  };

  return (
    <Card>
      <PostContent
        post={post}
        trailing={
          <Tag
            tone={post.isHidden ? "accent" : "neutral"}
            label={t(`moderation.reports.${post.isHidden ? "hidden" : "visible"}`)}
          />
        }
      />
      <ReportPanel reports={post.reports} />
      <ButtonRow>
        <Button
          size="medium"
          label={t(`moderation.reports.${post.isHidden ? "restore" : "keep"}`)}
          onPress={() => onDecide(restoration)}
        />
        <Button
          size="medium"
          variant="outline"
          label={t("moderation.reports.remove")}
          onPress={() => onDecide(removal)}
        />
      </ButtonRow>
    </Card>
  );
}

export function ReportedPostQueue(): ReactElement {
  const { t } = useTranslation();
  const posts = useListReportedPostsInfinite();
  const [decision, setDecision] = useState<Decision | null>(null);
  return (
    <>
      <PagedList
        query={posts}
        renderItem={(post) => <ReportedPostCard post={post} onDecide={setDecision} />}
        skeleton={<SkeletonList shape="person" />}
        empty={<EmptyReportQueue message={t("moderation.reports.posts.emptyMessage")} />}
      />
      {decision && <ReasonSheet decision={decision} onClose={() => setDecision(null)} />}
    </>
  );
}
