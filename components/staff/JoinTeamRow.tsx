import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui";

/** The way past Onboarding for a colleague who was invited. */
export function JoinTeamRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="people"
        title={t("staff.join.link")}
        subtitle={t("staff.join.linkHint")}
        onPress={() => navigation.navigate("JoinTeam")}
      />
    </ListGroup>
  );
}
