import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetMe } from "@/api/generated/account/account";
import { PendingChangeNotice } from "@/components/account/PendingChangeNotice";
import { CoverCard } from "@/components/partner/CoverCard";
import { Button, ListGroup, ListRow, ScrollBody, Section, TabScreen, Tag } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";

export function VenueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refetch } = useGetMe();
  const { memberRole } = useCurrentUser();
  const { name, type, city, addressText, cover, pendingChange } = useCurrentPartner();

  return (
    <TabScreen overline={t("partner.venue.overline")} title={t(`common.partnerTypes.${type}`)}>
      <ScrollBody onRefresh={refetch}>
        <CoverCard
          cover={cover}
          tag={<Tag tone="overlay" icon="checkmark-circle" label={t("common.verified")} />}
          overline={city.name}
          title={name}
          metadata={addressText}
        >
          <Button
            label={t("partner.venue.edit")}
            variant="outline"
            size="medium"
            onPress={() => navigation.navigate("EditVenue")}
          />
        </CoverCard>
        {pendingChange && (
          <PendingChangeNotice change={pendingChange} summary={pendingChange.name} />
        )}
        <Section title={t("partner.venue.business")}>
          <ListGroup>
            <ListRow
              icon="stats-chart"
              title={t("results.title")}
              subtitle={t("results.hint")}
              onPress={() => navigation.navigate("Results")}
            />
            {memberRole === "owner" && (
              <ListRow
                icon="people"
                title={t("staff.title")}
                subtitle={t("partner.venue.staffHint")}
                onPress={() => navigation.navigate("Staff")}
              />
            )}
          </ListGroup>
        </Section>
        <Section title={t("common.tabs.account")}>
          <ListGroup>
            <ListRow
              icon="settings"
              title={t("account.settings.title")}
              onPress={() => navigation.navigate("Settings")}
            />
            <ListRow
              icon="help-buoy"
              title={t("partner.venue.help")}
              onPress={() => navigation.navigate("HelpCenter")}
            />
          </ListGroup>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
