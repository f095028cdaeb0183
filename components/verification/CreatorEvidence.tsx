import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CreatorSubmission, SocialAccount, VerificationDetail } from "@/api/generated/model";
import { BrandCard, Button, ListGroup, ListRow, Notice, Section } from "@/components/ui";
import { ChangeList } from "@/components/verification/ChangeList";
import { EmailRow } from "@/components/verification/EmailRow";
import { SubmissionHeader } from "@/components/verification/SubmissionHeader";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useFormatters } from "@/hooks/useFormatters";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { joinMetadata } from "@/utils/text";

interface CreatorEvidenceProps {
  verification: VerificationDetail;
  creator: CreatorSubmission;
}

const PHOTO_COLUMN_COUNT = 3;

function formatHandle({ handle, platform }: SocialAccount): string {
  return joinMetadata(`@${handle}`, SOCIAL_PLATFORMS[platform].name);
}

export function CreatorEvidence({ verification, creator }: CreatorEvidenceProps): ReactElement {
  const { account, verifiedAccount } = creator;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatNumber } = useFormatters();
  const platform = SOCIAL_PLATFORMS[account.platform];

  return (
    <>
      <SubmissionHeader
        overline={joinMetadata(t("moderation.roles.creator"), verification.city.name)}
        name={creator.displayName}
        photos={creator.photos}
        columnCount={PHOTO_COLUMN_COUNT}
      />
      {creator.hasDuplicateHandle && (
        <Notice
          tone="error"
          title={t("verification.duplicateHandle.title", { handle: account.handle })}
          message={t("verification.duplicateHandle.message")}
        />
      )}
      {verifiedAccount && (
        <ChangeList
          fields={[
            {
              label: t("verification.review.handle"),
              verifiedText: formatHandle(verifiedAccount),
              submittedText: formatHandle(account),
            },
            {
              label: t("verification.review.followers"),
              verifiedText: formatNumber(verifiedAccount.followers),
              submittedText: formatNumber(account.followers),
            },
          ]}
        />
      )}
      <BrandCard
        overline={t("verification.review.bioCode")}
        title={creator.bioCode}
        subtitle={t("verification.review.bioCodeHint", { handle: account.handle })}
      >
        <Button
          variant="onBrand"
          size="medium"
          icon={platform.icon}
          label={t("verification.review.openProfile", { platform: platform.name })}
          onPress={() => void openUrl(account.profileUrl)}
        />
      </BrandCard>
      <Section title={t("verification.review.details")}>
        <ListGroup>
          <ListRow
            icon="people"
            title={formatNumber(account.followers)}
            subtitle={t("verification.review.declaredFollowers")}
          />
          <EmailRow verification={verification} />
          <ListRow
            icon="heart"
            title={creator.interests.map((type) => t(`common.experienceTypes.${type}`)).join(", ")}
            subtitle={t("verification.review.interests")}
          />
        </ListGroup>
      </Section>
    </>
  );
}
