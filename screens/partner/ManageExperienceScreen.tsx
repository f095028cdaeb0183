import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ManagedExperience } from "@/api/generated/model";
import { useGetManagedExperience } from "@/api/generated/partner-experiences/partner-experiences";
import { AttendeeLinks } from "@/components/partner/AttendeeLinks";
import { BriefSummary } from "@/components/partner/BriefSummary";
import { CancelExperienceButton } from "@/components/partner/CancelExperienceButton";
import { CoverCard } from "@/components/partner/CoverCard";
import { ExperienceCounts } from "@/components/partner/ExperienceCounts";
import { ExperienceStateTag } from "@/components/partner/ExperienceStateTag";
import { RepeatExperienceButton } from "@/components/partner/RepeatExperienceButton";
import {
  Button,
  ButtonRow,
  Card,
  Notice,
  QueryView,
  Section,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";
import { toFormValues } from "@/utils/experienceForm";
import { joinMetadata } from "@/utils/text";

function ExperienceOverview({ experience }: { experience: ManagedExperience }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormatters();
  const navigation = useNavigation();
  const { id: experienceId, startAt, endAt, timeZone } = experience;
  const isCancelled = experience.state === "cancelled";

  return (
    <>
      <CoverCard
        cover={experience.cover}
        tag={<ExperienceStateTag experience={experience} />}
        overline={formatDateTimeRange(startAt, endAt, timeZone)}
        title={experience.title}
        metadata={joinMetadata(
          t(`common.experienceTypes.${experience.type}`),
          experience.addressText,
          experience.cityName,
        )}
      >
        {!isCancelled && <ExperienceCounts experience={experience} />}
      </CoverCard>
      {isCancelled ? (
        <Notice tone="neutral" message={t("partner.manage.cancelled")} />
      ) : (
        <AttendeeLinks experience={experience} />
      )}
      <ButtonRow>
        {experience.canEdit && (
          <Button
            label={t("common.actions.edit")}
            icon="create"
            variant="outline"
            size="medium"
            onPress={() => navigation.navigate("ExperienceEditor", { experienceId })}
          />
        )}
        <RepeatExperienceButton experienceId={experienceId} />
      </ButtonRow>
      <Section title={t("partner.editor.description")}>
        <Card>
          <Text>{experience.description}</Text>
        </Card>
      </Section>
      <Section title={t("partner.editor.steps.brief")}>
        <BriefSummary
          brief={toFormValues(experience).brief}
          disclosureHashtag={experience.disclosureHashtag}
        />
      </Section>
      {experience.canCancel && <CancelExperienceButton experience={experience} />}
    </>
  );
}

export function ManageExperienceScreen({
  route,
}: RootScreenProps<"ManageExperience">): ReactElement {
  const { t } = useTranslation();
  const query = useGetManagedExperience(route.params.experienceId);
  useScheduledRefetch(query);
  return (
    <StackScreen title={t("partner.manage.title")}>
      <QueryView query={query} skeleton={<SkeletonList shape="cover" count={1} />}>
        {(experience) => <ExperienceOverview experience={experience} />}
      </QueryView>
    </StackScreen>
  );
}
