import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PendingChangeNotice } from "@/components/account/PendingChangeNotice";
import { PreferenceRows } from "@/components/account/PreferenceRows";
import { SettingsButton } from "@/components/account/SettingsButton";
import { BioCodeCard } from "@/components/membership/BioCodeCard";
import { ScoreCard } from "@/components/score/ScoreCard";
import { ScoreHistory } from "@/components/score/ScoreHistory";
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  ScrollBody,
  TabScreen,
  Text,
  VerifiedBadge,
} from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useCurrentCreator } from "@/hooks/useCurrentCreator";
import { useFollowerFormatter } from "@/hooks/useFollowerFormatter";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { joinMetadata } from "@/utils/text";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const formatFollowers = useFollowerFormatter();
  const { createdAt } = useCurrentUser();
  const creator = useCurrentCreator();
  const isNarrowScreen = useIsNarrowScreen();
  const { pendingChange } = creator;
  const openEditor = (): void => navigation.navigate("EditProfile");

  return (
    <TabScreen
      overline={t("account.profile.memberSince", { year: new Date(createdAt).getFullYear() })}
      title={t("common.tabs.profile")}
      actions={<SettingsButton />}
    >
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
        <Card>
          <Row>
            <Avatar image={creator.photos[0]} name={creator.displayName} size={56} />
            <Column gap="none" isFlexible>
              <Row gap="xs">
                <Text variant="header" style={styles.name}>
                  {creator.displayName}
                </Text>
                <VerifiedBadge />
              </Row>
              <Text variant="metadata">
                {joinMetadata(creator.city.name, formatFollowers(creator.followers))}
              </Text>
            </Column>
            {isNarrowScreen ? (
              <IconButton
                icon="pencil"
                variant="tonal"
                label={t("account.profile.edit")}
                onPress={openEditor}
              />
            ) : (
              <Button
                label={t("common.actions.edit")}
                accessibilityLabel={t("account.profile.edit")}
                variant="inverse"
                size="medium"
                onPress={openEditor}
              />
            )}
          </Row>
        </Card>
        {pendingChange && (
          <PendingChangeNotice
            change={pendingChange}
            summary={joinMetadata(
              `@${pendingChange.socialHandle}`,
              formatFollowers(pendingChange.followers),
            )}
          />
        )}
        {pendingChange?.rejectReason === null && <BioCodeCard creator={creator} />}
        <ScoreCard />
        <PreferenceRows creator={creator} />
        <ListGroup>
          <ListRow
            icon="ticket"
            title={t("account.profile.myRequests")}
            subtitle={t("account.profile.myRequestsHint")}
            onPress={() => navigation.navigate("MyRequests")}
          />
        </ListGroup>
        <ScoreHistory />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
