import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { OwnCreatorProfile } from "@/api/generated/model";
import { Button, ButtonRow, Card, Column, Text } from "@/components/ui";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useToast } from "@/context/ToastContext";

/** The code that shows a moderator that the creator owns the social profile. */
export function BioCodeCard({ creator }: { creator: OwnCreatorProfile }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { socialPlatform, socialHandle } = creator.pendingChange ?? creator;

  async function copyCode(): Promise<void> {
    await setStringAsync(creator.bioCode);
    showToast(t("common.copied"), "success");
  }

  return (
    <Card variant="brand">
      <Column gap="xs">
        <Text variant="overline" color="primary">
          {t("auth.bioCode.title")}
        </Text>
        <Text variant="display" color="onBrand" selectable>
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
        <Button label={t("auth.bioCode.copy")} size="medium" onPress={() => void copyCode()} />
        {!creator.pendingChange && (
          <Button
            label={t("auth.bioCode.openProfile")}
            size="medium"
            variant="onBrand"
            onPress={() => void Linking.openURL(creator.profileUrl)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
