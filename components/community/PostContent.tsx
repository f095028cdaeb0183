import { useRecyclingState } from "@shopify/flash-list";
import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PostView } from "@/api/generated/model";
import { Byline } from "@/components/community/Byline";
import { ImageViewer, RemoteImage, Text, Touchable } from "@/components/ui";
import { radii } from "@/constants/theme";

type Post = Pick<PostView, "author" | "isByModerator" | "text" | "photo" | "createdAt">;

export function getAuthorName(post: Post, t: TFunction): string {
  if (post.isByModerator) return t("community.post.moderatorName");
  return post.author?.displayName ?? t("community.post.formerMemberName");
}

interface PostContentProps {
  post: Post;
  /** Shown at the end of the author's row. */
  trailing?: ReactNode;
}

/** A post's author, text and photo, to be placed in a `Card`. */
export function PostContent({ post, trailing }: PostContentProps): ReactElement {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useRecyclingState<number | null>(null, [post.photo?.id]);
  const name = getAuthorName(post, t);

  return (
    <>
      <Byline
        name={name}
        photo={post.author?.photo}
        isModerator={post.isByModerator}
        detail={post.author?.cityName}
        createdAt={post.createdAt}
        trailing={trailing}
      />
      <Text selectable>{post.text}</Text>
      {post.photo && (
        <>
          <Touchable
            aria-label={t("community.post.openPhoto", { name })}
            onPress={() => setViewerIndex(0)}
          >
            <RemoteImage image={post.photo} style={styles.photo} />
          </Touchable>
          <ImageViewer
            images={[post.photo]}
            initialIndex={viewerIndex}
            onClose={() => setViewerIndex(null)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: radii.input } });
