import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnCreatorProfile } from "@/api/generated/model";
import { Button, ButtonRow, Card, Column, Text } from "@/components/ui";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useOpenUrl } from "@/hooks/useOpenUrl";

/** The code that shows a moderator that the creator owns the social profile. */
export function BioCodeCard({ creator }: { creator: OwnCreatorProfile }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const isNarrowScreen = useIsNarrowScreen();
  const { socialPlatform, socialHandle } = creator.pendingChange ?? creator;

  return (
    <Card variant="brand">
      <Column gap="xs">
        <Text variant="overline" color="primary">
          {t("auth.bioCode.title")}
        </Text>
        <Text variant={isNarrowScreen ? "headline" : "display"} color="onBrand" selectable>
          {creator.bioCode}
        </Text>
        <Text variant="metadata" color="onBrandSecondary">
          {t("auth.bioCode.message", {
            handle: socialHandle,
            platform: SOCIAL_PLATFORMS[socialPlatform].name,
          })}
        </Text>
      </Column>
      <ButtonRow>
        <Button
          label={t("auth.bioCode.copy")}
          size="medium"
          onPress={() => void copyText(creator.bioCode)}
        />
        {!creator.pendingChange && (
          <Button
            label={t("auth.bioCode.openProfile")}
            size="medium"
            variant="onBrand"
            onPress={() => void openUrl(creator.profileUrl)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
