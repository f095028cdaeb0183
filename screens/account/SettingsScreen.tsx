import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DisplayRows } from "@/components/account/DisplayRows";
import { EmailRows } from "@/components/account/EmailRows";
import { ExportRow } from "@/components/account/ExportRow";
import { NotificationRows } from "@/components/account/NotificationRows";
import { SessionRows } from "@/components/account/SessionRows";
import { ListGroup, ListRow, ScrollBody, Section, StackScreen, Text } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useLanguage } from "@/hooks/useLanguage";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import type { RootScreenProps } from "@/navigation/types";
import { getPrivacyPolicyUrl } from "@/utils/privacyPolicy";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const language = useLanguage();
  const { role, status } = useCurrentUser();
  const isVerified = status === "verified";

  return (
    <StackScreen title={t("account.settings.title")}>
      <ScrollBody>
        {isVerified && (
          <Section title={t("account.notifications.title")}>
            <NotificationRows />
            <Text variant="metadata">{t("account.notifications.footnote")}</Text>
          </Section>
        )}
        <Section title={t("account.display.title")}>
          <DisplayRows />
        </Section>
        <Section title={t("account.settings.account")}>
          <EmailRows>
            <ListRow
              icon="key"
              title={t("account.password.title")}
              onPress={() => navigation.navigate("ChangePassword")}
            />
          </EmailRows>
        </Section>
        <Section title={t("account.settings.support")}>
          <ListGroup>
            <ListRow
              icon="help-buoy"
              title={t("account.settings.helpCenter")}
              onPress={() => navigation.navigate("HelpCenter")}
            />
            <ListRow
              icon="book"
              title={t("account.settings.guidelines")}
              onPress={() => navigation.navigate("Guidelines")}
            />
          </ListGroup>
        </Section>
        <Section title={t("account.settings.privacy")}>
          <ListGroup>
            {isVerified && role !== "partner" && (
              <ListRow
                icon="ban"
                title={t("account.settings.blockedMembers")}
                onPress={() => navigation.navigate("BlockedMembers")}
              />
            )}
            <ListRow
              icon="shield-checkmark"
              role="link"
              title={t("account.settings.privacyPolicy")}
              onPress={() => void openUrl(getPrivacyPolicyUrl(language))}
            />
            <ExportRow />
          </ListGroup>
        </Section>
        <SessionRows />
      </ScrollBody>
    </StackScreen>
  );
}
