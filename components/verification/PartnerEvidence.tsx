import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PartnerSubmission, VerificationDetail } from "@/api/generated/model";
import { ListGroup, ListRow, Section } from "@/components/ui";
import { ChangeList } from "@/components/verification/ChangeList";
import { EmailRow } from "@/components/verification/EmailRow";
import { SubmissionHeader } from "@/components/verification/SubmissionHeader";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { joinMetadata } from "@/utils/text";

interface PartnerEvidenceProps {
  verification: VerificationDetail;
  partner: PartnerSubmission;
}

export function PartnerEvidence({ verification, partner }: PartnerEvidenceProps): ReactElement {
  const { name, verifiedName, website } = partner;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const missingText = t("verification.review.notProvided");

  return (
    <>
      <SubmissionHeader
        overline={joinMetadata(t(`common.partnerTypes.${partner.type}`), verification.city.name)}
        name={verifiedName ?? name}
        photos={partner.cover ? [partner.cover] : []}
        columnCount={1}
      />
      {verifiedName && (
        <ChangeList
          fields={[
            {
              label: t("verification.review.name"),
              verifiedText: verifiedName,
              submittedText: name,
            },
          ]}
        />
      )}
      <Section title={t("verification.review.details")}>
        <ListGroup>
          <ListRow
            icon="location"
            title={partner.addressText}
            subtitle={t("verification.review.address")}
          />
          <ListRow
            icon="globe"
            role="link"
            title={website?.replace(/^https?:\/\/|\/$/g, "") ?? missingText}
            subtitle={t("verification.review.website")}
            onPress={website ? () => void openUrl(website) : undefined}
          />
          <ListRow
            icon="business"
            title={partner.companyNumber ?? missingText}
            subtitle={t("verification.review.companyNumber")}
          />
          <ListRow
            icon="person"
            title={partner.contactRole}
            subtitle={t("verification.review.contactRole")}
          />
          <EmailRow verification={verification} />
        </ListGroup>
      </Section>
    </>
  );
}
