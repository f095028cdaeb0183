import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useListPostsInfinite } from "@/api/generated/community/community";
import type { PostView } from "@/api/generated/model";
import { getAuthorName, PostContent } from "@/components/community/PostContent";
import { PostOptionsSheet } from "@/components/community/PostOptionsSheet";
import {
  BrandCard,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  SkeletonList,
  Tag,
} from "@/components/ui";
import { spacing } from "@/constants/theme";

interface PostCardProps {
  post: PostView;
  onOpenOptions: (post: PostView) => void;
}

const PostCard = memo(function PostCard({ post, onOpenOptions }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const optionsButton = (post.canReport || post.canBlock || post.canDelete) && (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      label={t("community.post.options", { name: getAuthorName(post, t) })}
      onPress={() => onOpenOptions(post)}
      style={styles.options}
    />
  );
  return (
    <Card>
      <PostContent post={post} trailing={optionsButton} />
      {post.isReported && <Tag icon="flag" label={t("community.post.reported")} />}
    </Card>
  );
});

/** The header button that opens the composer. */
export function NewPostButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="create"
      label={t("community.newPost")}
      onPress={() => navigation.navigate("PostComposer")}
    />
  );
}

/** The community's posts under the pinned guidelines. */
export function PostList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useListPostsInfinite();
  const [selectedPost, setSelectedPost] = useState<PostView | null>(null);

  return (
    <>
      <PagedList
        query={posts}
        header={
          <BrandCard
            overline={t("community.pinned.overline")}
            title={t("help.guidelines.title")}
            subtitle={t("community.pinned.subtitle")}
            onPress={() => navigation.navigate("Guidelines")}
          />
        }
        renderItem={(post) => <PostCard post={post} onOpenOptions={setSelectedPost} />}
        getItemType={(post) => (post.photo ? "photo" : "text")}
        skeleton={<SkeletonList shape="person" />}
        empty={
          <EmptyState
            icon="people"
            title={t("community.empty.title")}
            message={t("community.empty.message")}
            action={{
              label: t("community.empty.action"),
              onPress: () => navigation.navigate("PostComposer"),
            }}
          />
        }
      />
      {selectedPost && (
        <PostOptionsSheet post={selectedPost} onClose={() => setSelectedPost(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { marginRight: -spacing.sm } });
