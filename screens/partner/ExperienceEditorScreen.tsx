import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetManagedExperience } from "@/api/generated/partner-experiences/partner-experiences";
import { ExperienceForm } from "@/components/editor/ExperienceForm";
import { QueryView, SkeletonList, StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function ExperienceEditorScreen({
  route,
}: RootScreenProps<"ExperienceEditor">): ReactElement {
  const { t } = useTranslation();
  const { experienceId, step } = route.params ?? {};
  const query = useGetManagedExperience(experienceId ?? "", {
    query: { enabled: experienceId !== undefined },
  });

  if (experienceId === undefined) {
    return (
      <StackScreen title={t("common.tabs.newExperience")}>
        <ExperienceForm />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t("partner.editor.editTitle")}>
      <QueryView query={query} layout="custom" skeleton={<SkeletonList shape="field" />}>
        {(experience) => <ExperienceForm experience={experience} initialStep={step} />}
      </QueryView>
    </StackScreen>
  );
}
