import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Column, Section, Text } from "@/components/ui";

interface FieldChange {
  label: string;
  verifiedText: string;
  submittedText: string;
}

/** Shows each of `fields` whose submitted value differs from the verified one. */
export function ChangeList({ fields }: { fields: FieldChange[] }): ReactElement {
  const { t } = useTranslation();
  const changedFields = fields.filter((field) => field.submittedText !== field.verifiedText);
  return (
    <Section title={t("verification.review.changes")}>
      <Card>
        {changedFields.map(({ label, verifiedText, submittedText }) => (
          <Column key={label} gap="xs">
            <Text variant="metadataStrong" color="accent">
              {label}
            </Text>
            <Text variant="titleSmall">{submittedText}</Text>
            <Text variant="metadata">
              {t("verification.review.verifiedValue", { value: verifiedText })}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
