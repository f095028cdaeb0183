import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ReachCard } from "@/components/editor/ReachCard";
import { useSelectedCity } from "@/components/editor/useSelectedCity";
import { BriefSummary } from "@/components/partner/BriefSummary";
import { CoverCard } from "@/components/partner/CoverCard";
import { Column, ListGroup, ListRow, Section, Tag, Text, type Action } from "@/components/ui";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import { useFormatters } from "@/hooks/useFormatters";
import type { EditorStep, ExperienceFormProps } from "@/utils/experienceForm";
import { joinMetadata } from "@/utils/text";

export function PreviewStep({
  control,
  onEditStep,
}: ExperienceFormProps & { onEditStep: (step: EditorStep) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useFormatters();
  const partner = useCurrentPartner();
  const city = useSelectedCity(control);
  const values = useWatch({ control, compute: (formValues) => formValues });
  const date = parseISO(values.date);
  const timeRange = `${values.startTime}–${values.endTime}`;

  function createEditAction(step: EditorStep): Action {
    return { label: t("common.actions.edit"), onPress: () => onEditStep(step) };
  }

  return (
    <Column>
      <ReachCard control={control} />
      <Section title={t("partner.editor.steps.details")} action={createEditAction("details")}>
        <CoverCard
          cover={values.cover ?? partner.cover}
          tag={
            <Tag
              tone="overlay"
              label={t("partner.editor.capacityCount", { count: values.capacity })}
            />
          }
          overline={joinMetadata(formatDate(date), timeRange)}
          title={values.title}
          metadata={joinMetadata(
            partner.name,
            t(`common.experienceTypes.${values.type}`),
            city.name,
          )}
        >
          <Text>{values.description}</Text>
        </CoverCard>
      </Section>
      <Section title={t("partner.editor.steps.schedule")} action={createEditAction("schedule")}>
        <ListGroup>
          <ListRow
            icon="calendar"
            title={formatLongDate(date)}
            subtitle={joinMetadata(
              timeRange,
              values.endTime < values.startTime && t("partner.editor.nextDay"),
            )}
          />
          <ListRow
            icon="location"
            title={values.addressText || partner.addressText}
            subtitle={city.name}
          />
        </ListGroup>
      </Section>
      <Section title={t("partner.editor.steps.brief")} action={createEditAction("brief")}>
        <BriefSummary brief={values.brief} disclosureHashtag={city.disclosureHashtag} />
      </Section>
    </Column>
  );
}
