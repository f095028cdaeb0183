import { useRecyclingState } from "@shopify/flash-list";
import { Children, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StoryView } from "@/api/generated/model";
import {
  Button,
  Column,
  Icon,
  IconButton,
  ImageViewer,
  PhotoTile,
  Row,
  Text,
  Touchable,
  type IconName,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { createThemedStyles } from "@/hooks/useTheme";

const COLUMN_COUNT = 4;

/** The size of every tile in a `StoryTiles` row. */
export const { tile: STORY_TILE_STYLE } = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 0.58 },
});

interface LinkTileProps {
  url: string;
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  children?: ReactNode;
}

function LinkTile({ url, icon, label, accessibilityLabel, children }: LinkTileProps): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <View style={STORY_TILE_STYLE}>
      <Touchable
        role="link"
        aria-label={accessibilityLabel}
        onPress={() => void openUrl(url)}
        style={styles.link}
      >
        <Icon name={icon} size={22} color="accent" />
        <Text variant="tag" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

interface StoryTilesProps {
  stories: readonly StoryView[];
  reviewUrl?: string | null;
  onRemove?: (story: StoryView) => void;
  /** Further tiles, each with `STORY_TILE_STYLE`. */
  children?: ReactNode;
}

/** A deliverable as a row of tiles. A screenshot opens full screen, and a link in its own app. */
export function StoryTiles({
  stories,
  reviewUrl,
  onRemove,
  children,
}: StoryTilesProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useRecyclingState<number | null>(null, [stories[0]?.id]);
  const images = stories.flatMap((story) => story.image ?? []);
  const hasReviewTile = Boolean(reviewUrl) && stories.length < COLUMN_COUNT;
  const tileCount = stories.length + Number(hasReviewTile) + Children.toArray(children).length;

  function renderStory(story: StoryView, index: number): ReactNode {
    const { id, image, url } = story;
    const position = index + 1;
    if (image) {
      return (
        <PhotoTile
          key={id}
          image={image}
          position={position}
          onOpen={() => setViewerIndex(images.indexOf(image))}
          onRemove={onRemove && (() => onRemove(story))}
          style={STORY_TILE_STYLE}
        />
      );
    }
    return (
      url && (
        <LinkTile
          key={id}
          url={url}
          icon="link"
          label={t("attendee.deliverable.storyTile")}
          accessibilityLabel={t("attendee.deliverable.openStory", { position })}
        >
          {onRemove && (
            <IconButton
              icon="close"
              variant="plain"
              label={t("attendee.deliverable.removeStory", { position })}
              onPress={() => onRemove(story)}
              style={styles.remove}
            />
          )}
        </LinkTile>
      )
    );
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        {stories.map(renderStory)}
        {reviewUrl && hasReviewTile && (
          <LinkTile
            url={reviewUrl}
            icon="open"
            label={t("attendee.deliverable.reviewTile")}
            accessibilityLabel={t("attendee.deliverable.openReview")}
          />
        )}
        {children}
        {Array.from({ length: COLUMN_COUNT - tileCount }, (_, index) => (
          <View key={index} style={STORY_TILE_STYLE} />
        ))}
      </Row>
      {reviewUrl && !hasReviewTile && (
        <Button
          label={t("attendee.deliverable.reviewButton")}
          icon="open"
          variant="outline"
          size="medium"
          onPress={() => void openUrl(reviewUrl)}
        />
      )}
      <ImageViewer
        images={images}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  remove: { position: "absolute", top: 0, right: 0 },
}));
