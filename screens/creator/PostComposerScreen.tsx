import { useIsMutating } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreatePost } from "@/api/generated/community/community";
import type { Image } from "@/api/generated/model";
import { Button, FormBody, PhotoField, StackScreen, TextField } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

interface PostValues {
  text: string;
  photo: Image | null;
}

const MAX_POST_LENGTH = 1000;

export function PostComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm<PostValues>({ defaultValues: { text: "", photo: null } });
  const showFieldErrors = useServerFieldErrors(form, { photoId: "photo" });
  const creation = useCreatePost({ mutation: { onError: showFieldErrors } });
  // Includes the photo's upload, so that a post is never sent without the photo that was picked.
  const isBusy = useIsMutating() > 0;
  useCloseAfterSave(creation.isSuccess, t("community.composer.done"));

  const submitForm = form.handleSubmit(({ text, photo }) =>
    creation.mutate({ data: { idempotencyKey, text, photoId: photo?.id } }),
  );

  return (
    <StackScreen title={t("community.newPost")}>
      <FormBody
        control={form.control}
        isGuarded={!creation.isSuccess}
        footer={
          <Button label={t("community.composer.submit")} isBusy={isBusy} onPress={submitForm} />
        }
      >
        <TextField
          autoFocus
          isRequired
          multiline
          control={form.control}
          name="text"
          label={t("community.composer.text")}
          placeholder={t("community.composer.placeholder")}
          hint={t("community.composer.hint")}
          maxLength={MAX_POST_LENGTH}
        />
        <PhotoField
          isOptional
          control={form.control}
          name="photo"
          label={t("community.composer.photo")}
        />
      </FormBody>
    </StackScreen>
  );
}
