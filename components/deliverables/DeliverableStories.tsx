import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { isTransientError } from "@/api/ApiError";
import {
  getGetDeliverableQueryKey,
  useAddStory,
  useRemoveStory,
} from "@/api/generated/deliverables/deliverables";
import type { Image, OwnDeliverable, StoryView } from "@/api/generated/model";
import { StoryLinkSheet } from "@/components/deliverables/StoryLinkSheet";
import { STORY_TILE_STYLE, StoryTiles } from "@/components/deliverables/StoryTiles";
import {
  AddPhotoTile,
  Button,
  Column,
  ConfirmSheet,
  FieldFrame,
  Notice,
  PhotoPermissionNotice,
} from "@/components/ui";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { usePhotoUpload } from "@/hooks/usePhotoUpload";
import { useTheme } from "@/hooks/useTheme";

interface DeliverableStoriesProps {
  requestId: string;
  deliverable: OwnDeliverable;
}

/** The Stories of a deliverable. Each is saved on the server as it is added. */
export function DeliverableStories({
  requestId,
  deliverable,
}: DeliverableStoriesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mutation = { onSuccess: useAwaitedRefetch(getGetDeliverableQueryKey(requestId)) };
  const addStory = useAddStory({ mutation });
  const removeStory = useRemoveStory({ mutation });
  const [isAddingLink, setIsAddingLink] = useState(false);
  const [storyToRemove, setStoryToRemove] = useState<StoryView>();
  const { stories, storiesRequired, maxStoryCount } = deliverable;
  const remainingCount = maxStoryCount - stories.length;
  const upload = usePhotoUpload(remainingCount);

  function saveScreenshot({ id }: Image): Promise<unknown> {
    return addStory.mutateAsync({ requestId, data: { story: id, idempotencyKey: randomUUID() } });
  }

  function renderEmptyTile(_: unknown, index: number): ReactElement {
    if (index === 0 && addStory.isPending) {
      return (
        <ActivityIndicator
          key={index}
          aria-label={t("common.photos.uploading")}
          color={colors.accent}
          style={STORY_TILE_STYLE}
        />
      );
    }
    const isRequired = stories.length + index < storiesRequired;
    return (
      <AddPhotoTile
        key={index}
        // Only the first tile shows the upload, because that is the index that it will fill.
        upload={index === 0 ? upload : { ...upload, previewUri: null }}
        label={t(isRequired ? "common.actions.add" : "attendee.deliverable.optional")}
        onUploaded={saveScreenshot}
        style={STORY_TILE_STYLE}
      />
    );
  }

  return (
    <Column>
      <FieldFrame
        label={t("attendee.deliverable.stories")}
        hint={t("attendee.deliverable.storiesHint")}
      >
        <StoryTiles stories={stories} onRemove={setStoryToRemove}>
          {Array.from({ length: remainingCount }, renderEmptyTile)}
        </StoryTiles>
      </FieldFrame>
      {upload.isPermissionDenied && <PhotoPermissionNotice />}
      {addStory.isError && isTransientError(addStory.error) && (
        <Notice
          tone="error"
          title={t("attendee.deliverable.notSaved")}
          action={{
            label: t("common.actions.retry"),
            onPress: () => addStory.mutate(addStory.variables),
          }}
        />
      )}
      {remainingCount > 0 && (
        <Button
          label={t("attendee.deliverable.link.title")}
          icon="link"
          variant="outline"
          size="medium"
          onPress={() => setIsAddingLink(true)}
        />
      )}
      <StoryLinkSheet
        requestId={requestId}
        isOpen={isAddingLink}
        onClose={() => setIsAddingLink(false)}
      />
      {storyToRemove && (
        <ConfirmSheet
          isOpen
          onClose={() => setStoryToRemove(undefined)}
          title={t("attendee.deliverable.removeTitle")}
          message={t("attendee.deliverable.removeMessage")}
          confirmLabel={t("common.actions.remove")}
          isDestructive
          isBusy={removeStory.isPending}
          onConfirm={() =>
            removeStory.mutate(
              { requestId, storyId: storyToRemove.id },
              { onSuccess: () => setStoryToRemove(undefined) },
            )
          }
        />
      )}
    </Column>
  );
}
