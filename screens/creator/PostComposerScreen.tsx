import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreatePost } from "@/api/generated/community/community";
import type { Image } from "@/api/generated/model";
import { Button, FormBody, PhotoField, StackScreen, TextField } from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

interface PostValues {
  text: string;
  photo: Image | null;
}

const MAX_POST_LENGTH = 1000;

export function PostComposerScreen({ navigation }: RootScreenProps<"PostComposer">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm<PostValues>({ defaultValues: { text: "", photo: null } });
  const showFieldErrors = useServerFieldErrors(form, { photoId: "photo" });
  const creation = useCreatePost();

  const submitForm = form.handleSubmit(({ text, photo }) =>
    creation.mutate(
      { data: { idempotencyKey, text, photoId: photo?.id } },
      {
        onError: showFieldErrors,
        onSuccess: () => {
          showToast(t("community.composer.done"), "success");
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <StackScreen title={t("community.newPost")}>
      <FormBody
        control={form.control}
        isGuarded={!creation.isPending && !creation.isSuccess}
        footer={
          <Button
            label={t("community.composer.submit")}
            isBusy={creation.isPending}
            onPress={submitForm}
          />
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
