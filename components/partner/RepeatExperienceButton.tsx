import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRepeatExperience } from "@/api/generated/partner-experiences/partner-experiences";
import { Button } from "@/components/ui";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";

/** Copies the experience into a draft for next week, and opens that draft. */
export function RepeatExperienceButton({ experienceId }: { experienceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idempotencyKey, renewIdempotencyKey } = useIdempotencyKey();
  const repetition = useRepeatExperience({
    mutation: {
      onSuccess: (draft) => {
        renewIdempotencyKey();
        navigation.navigate("ExperienceEditor", { experienceId: draft.id });
      },
    },
  });
  return (
    <Button
      label={t("partner.manage.repeat")}
      icon="repeat"
      variant="outline"
      size="medium"
      isBusy={repetition.isPending}
      onPress={() => repetition.mutate({ experienceId, data: { idempotencyKey } })}
    />
  );
}
