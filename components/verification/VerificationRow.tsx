import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { VerificationSummary } from "@/api/generated/model";
import { Avatar, Card, Column, Icon, Row, Tag, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface VerificationRowProps {
  verification: VerificationSummary;
}

export function VerificationRow({ verification }: VerificationRowProps): ReactElement {
  const { id, name, image, city, account, partnerType, submittedAt } = verification;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompactCount, formatRelativeTime } = useFormatters();
  const subjectLabel = partnerType
    ? t(`common.partnerTypes.${partnerType}`)
    : t("moderation.roles.creator");

  return (
    <Card onPress={() => navigation.navigate("VerificationReview", { verificationId: id })}>
      <Row>
        <Avatar image={image} name={name} size={56} />
        <Column gap="none" isFlexible>
          <Text variant="overline" color="accent">
            {subjectLabel}
          </Text>
          <Text variant="titleSmall">{name}</Text>
          {account && (
            <Text variant="metadata" color="text">
              {joinMetadata(`@${account.handle}`, formatCompactCount(account.followers))}
            </Text>
          )}
          <Text variant="metadata">{joinMetadata(city.name, formatRelativeTime(submittedAt))}</Text>
          {verification.hasDuplicateHandle && (
            <Tag
              style={styles.flag}
              tone="error"
              icon="copy"
              label={t("verification.duplicateHandle.tag")}
            />
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ flag: { marginTop: spacing.sm } });
