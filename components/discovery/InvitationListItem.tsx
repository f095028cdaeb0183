import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAcceptInvitation, useDismissInvitation } from "@/api/generated/invitations/invitations";
import type { InvitationCard } from "@/api/generated/model";
import { DateBlock } from "@/components/discovery/DateBlock";
import { useAnnounceRequest } from "@/components/discovery/useAnnounceRequest";
import { useCapacityText } from "@/components/discovery/useCapacityText";
import { Button, ButtonRow, Card, Column, RemoteImage, Text, Touchable } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { joinMetadata } from "@/utils/text";

/** Its state belongs to one invitation, so a recycling list must give it a `key`. */
export const InvitationListItem = memo(function InvitationListItem({
  invitation,
}: {
  invitation: InvitationCard;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const capacityText = useCapacityText(invitation);
  const acceptance = useAcceptInvitation({ mutation: { onSuccess: useAnnounceRequest() } });
  const dismissal = useDismissInvitation();
  const { id: invitationId, experienceId, title, startAt, timeZone } = invitation;
  // An answered invitation stays busy until the refetch removes it from the list.
  const isAccepting = acceptance.isPending || acceptance.isSuccess;
  const isDismissing = dismissal.isPending || dismissal.isSuccess;
  const acceptLabel = invitation.isWaitlistOnly
    ? t("discovery.detail.joinWaitlist")
    : t("discovery.invitations.accept");
  const dismissLabel = t("discovery.invitations.dismiss");

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.navigate("ExperienceDetail", { experienceId })}>
        <RemoteImage image={invitation.cover} style={styles.cover}>
          <DateBlock startAt={startAt} timeZone={timeZone} isOnImage />
        </RemoteImage>
        <Column gap="xs" style={styles.text}>
          <Text variant="overline" color="accent" numberOfLines={2}>
            {t("discovery.invitations.invitesYou", { name: invitation.partnerName })}
          </Text>
          <Text variant="title">{title}</Text>
          <Text variant="metadata">
            {joinMetadata(t(`common.experienceTypes.${invitation.type}`), invitation.cityName)}
            {"\n"}
            {joinMetadata(formatDateTime(startAt, timeZone), capacityText)}
          </Text>
        </Column>
      </Touchable>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label={acceptLabel}
            accessibilityLabel={`${acceptLabel}: ${title}`}
            size="medium"
            isBusy={isAccepting}
            isDisabled={isOffline || isDismissing}
            onPress={() => acceptance.mutate({ invitationId })}
          />
          <Button
            label={dismissLabel}
            accessibilityLabel={`${dismissLabel}: ${title}`}
            variant="outline"
            size="medium"
            isBusy={isDismissing}
            isDisabled={isOffline || isAccepting}
            onPress={() => dismissal.mutate({ invitationId })}
          />
        </ButtonRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2,
    padding: spacing.md,
    alignItems: "flex-start",
    justifyContent: "flex-end",
  },
  text: { paddingHorizontal: spacing.lg, paddingTop: 14 },
  actions: { padding: spacing.lg, paddingTop: 14 },
});
