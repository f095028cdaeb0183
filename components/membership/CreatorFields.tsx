import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CreatorFormValues } from "@/components/membership/creatorForm";
import { ChipField, CityField, PhotosField, TextField } from "@/components/ui";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useFormatters } from "@/hooks/useFormatters";
import { parseFollowerCount } from "@/utils/followerCount";

interface CreatorFieldsProps {
  form: UseFormReturn<CreatorFormValues>;
}

const MAX_PHOTO_COUNT = 3;
const MAX_DISPLAY_NAME_LENGTH = 40;
const PLATFORM_OPTIONS = Object.entries(SOCIAL_PLATFORMS).map(([value, { name }]) => ({
  value,
  label: name,
}));

/** Its hint repeats the parsed number, so that "12,5k" is seen to mean 12,500. */
function FollowersField({ form: { control } }: CreatorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = parseFollowerCount(useWatch({ control, name: "followers" }));
  return (
    <TextField
      control={control}
      name="followers"
      label={t("auth.creator.followers")}
      hint={
        count === null
          ? t("auth.creator.followersHint")
          : t("common.followers", { count, formattedCount: formatNumber(count) })
      }
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      rules={{
        validate: (text) =>
          parseFollowerCount(String(text)) !== null || t("auth.creator.followersInvalid"),
      }}
    />
  );
}

/** The fields that the application and the profile editor share. */
export function CreatorFields({ form }: CreatorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t("auth.creator.displayName")}
        hint={t("auth.creator.displayNameHint")}
        isRequired
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CityField control={control} name="city" label={t("auth.creator.city")} isRequired />
      <ChipField
        control={control}
        name="socialPlatform"
        label={t("auth.creator.platform")}
        options={PLATFORM_OPTIONS}
        layout="fill"
      />
      <TextField
        control={control}
        name="socialHandle"
        label={t("auth.creator.handle")}
        hint={t("auth.creator.handleHint")}
        isRequired
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("followers")}
      />
      <FollowersField form={form} />
      <PhotosField
        control={control}
        name="photos"
        label={t("auth.creator.photos")}
        hint={t("auth.creator.photosHint")}
        isOptional
        maxCount={MAX_PHOTO_COUNT}
      />
    </>
  );
}
