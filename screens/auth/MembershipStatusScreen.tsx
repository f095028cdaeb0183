import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetMe } from "@/api/generated/account/account";
import { EmailRows } from "@/components/account/EmailRows";
import { SessionRows } from "@/components/account/SessionRows";
import { SettingsButton } from "@/components/account/SettingsButton";
import { BioCodeCard } from "@/components/membership/BioCodeCard";
import { StatusReasonNotice } from "@/components/membership/StatusReasonNotice";
import { SubmissionSummary } from "@/components/membership/SubmissionSummary";
import {
  Button,
  Card,
  Column,
  Emblem,
  ListGroup,
  ListRow,
  ScrollBody,
  Section,
  TabScreen,
  Tag,
  Text,
} from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";

const STATUS_STYLES = {
  pending: { icon: "hourglass", tone: "accent" },
  rejected: { icon: "create", tone: "error" },
  suspended: { icon: "pause", tone: "error" },
} as const;

export function MembershipStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { refetch } = useGetMe();
  const status =
    user.status === "rejected" || user.status === "suspended" ? user.status : "pending";
  const { icon, tone } = STATUS_STYLES[status];
  const openForm = (): void =>
    navigation.navigate(user.role === "creator" ? "Application" : "PartnerOnboarding");
  const openHelpCenter = (): void => navigation.navigate("HelpCenter");

  return (
    <TabScreen
      overline={t("common.appName")}
      title={t("auth.status.title")}
      actions={<SettingsButton />}
    >
      <ScrollBody onRefresh={refetch}>
        <Card>
          <Column align="center">
            <Emblem icon={icon} />
            <Tag label={t(`auth.status.${status}.tag`)} tone={tone} />
            <Column gap="xs">
              <Text variant="headline" align="center">
                {t(`auth.status.${status}.heading`)}
              </Text>
              <Text color="textSecondary" align="center">
                {t(`auth.status.${status}.message`)}
              </Text>
            </Column>
          </Column>
          <StatusReasonNotice />
          {status === "rejected" && <Button label={t("auth.status.resubmit")} onPress={openForm} />}
          {status === "suspended" && (
            <Button label={t("auth.status.contactSupport")} onPress={openHelpCenter} />
          )}
        </Card>
        {status !== "suspended" && (
          <>
            {user.creator && <BioCodeCard creator={user.creator} />}
            <EmailRows />
            <Section
              title={t("auth.status.submission")}
              action={
                status === "pending"
                  ? { label: t("common.actions.edit"), onPress: openForm }
                  : undefined
              }
            >
              <SubmissionSummary user={user} />
            </Section>
            <ListGroup>
              <ListRow
                icon="help-buoy"
                title={t("account.settings.helpCenter")}
                onPress={openHelpCenter}
              />
            </ListGroup>
          </>
        )}
        <SessionRows />
      </ScrollBody>
    </TabScreen>
  );
}
