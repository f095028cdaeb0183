import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ReportedExperience } from "@/api/generated/model";
import {
  removeExperience,
  restoreExperience,
  useListReportedExperiencesInfinite,
} from "@/api/generated/reports/reports";
import { ReasonSheet, type Decision } from "@/components/moderation/ReasonSheet";
import { EmptyReportQueue, ReportPanel } from "@/components/moderation/ReportParts";
import { Button, ButtonRow, Column, ExperienceRow, PagedList, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";

function BriefText({ label, text }: { label: string; text: string }): ReactElement | null {
  return text ? (
    <Column gap="none">
      <Text variant="overline">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  ) : null;
}

interface ReportedExperienceCardProps {
  experience: ReportedExperience;
  onDecide: (decision: Decision) => void;
}

function ReportedExperienceCard({
  experience,
  onDecide,
}: ReportedExperienceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { canRemove } = experience;
  const dismissal: Decision = {
    title: t("moderation.reports.experiences.keepTitle"),
    message: t("moderation.reports.experiences.keepMessage"),
    confirmLabel: t("moderation.reports.experiences.dismiss"),
    successText: t("moderation.reports.experiences.kept"),
    defaultReason: canRemove ? t("moderation.reports.keepReason") : "",
    sendDecision: (body) => restoreExperience(experience.id, body),
  };
  const removal: Decision = {
    title: t("moderation.reports.experiences.removeTitle"),
    message: t("moderation.reports.experiences.removeMessage"),
    confirmLabel: t("moderation.reports.experiences.removeConfirm"),
    successText: t("moderation.reports.experiences.removed"),
    isDestructive: true,
    sendDecision: (body) => removeExperience(experience.id, body),
  };

  return (
    <ExperienceRow
      image={experience.cover}
      overline={formatDateTime(experience.startAt, experience.timeZone)}
      title={experience.title}
      metadata={[
        experience.partnerName,
        t("moderation.reports.experiences.confirmedCount", { count: experience.confirmedCount }),
      ]}
    >
      <Column style={styles.details}>
        <Text selectable>{experience.description}</Text>
        <BriefText
          label={t("moderation.reports.experiences.included")}
          text={experience.included}
        />
        <BriefText label={t("moderation.reports.experiences.rules")} text={experience.rules} />
        <BriefText
          label={t("moderation.reports.experiences.hashtags")}
          text={experience.hashtags.join(" ")}
        />
        <ReportPanel reports={experience.reports} />
        {!canRemove && (
          <Text variant="metadata">{t("moderation.reports.experiences.notRemovable")}</Text>
        )}
        <ButtonRow>
          <Button
            size="medium"
            label={canRemove ? t("moderation.reports.keep") : dismissal.confirmLabel}
            onPress={() => onDecide(dismissal)}
          />
          {canRemove && (
            <Button
              size="medium"
              variant="outline"
              label={t("moderation.reports.remove")}
              onPress={() => onDecide(removal)}
            />
          )}
        </ButtonRow>
      </Column>
    </ExperienceRow>
  );
}

export function ReportedExperienceQueue(): ReactElement {
  const { t } = useTranslation();
  const experiences = useListReportedExperiencesInfinite();
  const [decision, setDecision] = useState<Decision | null>(null);
  return (
    <>
      <PagedList
        query={experiences}
        renderItem={(experience) => (
          <ReportedExperienceCard experience={experience} onDecide={setDecision} />
        )}
        empty={<EmptyReportQueue message={t("moderation.reports.experiences.emptyMessage")} />}
      />
      {decision && <ReasonSheet decision={decision} onClose={() => setDecision(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.xs } });
