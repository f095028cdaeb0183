import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnCreatorProfile } from "@/api/generated/model";
import { ListGroup, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { formatWeekdays, isAllDay, WEEKDAYS } from "@/utils/availability";
import { joinMetadata } from "@/utils/text";

/** What decides the creator's invitations, in one line each. */
export function PreferenceRows({ creator }: { creator: OwnCreatorProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayName } = useFormatters();
  const { interests, availability, city, extraCities } = creator;
  const openPreferences = (): void => navigation.navigate("Preferences");
  const availabilityText = joinMetadata(
    availability.weekdays.length === WEEKDAYS.length
      ? t("account.preferences.everyDay")
      : formatWeekdays(availability.weekdays, formatWeekdayName),
    isAllDay(availability)
      ? t("account.preferences.allDay")
      : `${availability.timeFrom}–${availability.timeTo}`,
  );

  return (
    <ListGroup>
      <ListRow
        icon="heart"
        title={t("account.preferences.interests")}
        subtitle={interests.map((type) => t(`common.experienceTypes.${type}`)).join(", ")}
        onPress={openPreferences}
      />
      <ListRow
        icon="time"
        title={t("account.preferences.availability")}
        subtitle={availabilityText}
        onPress={openPreferences}
      />
      <ListRow
        icon="location"
        title={t("account.preferences.cities")}
        subtitle={[city, ...extraCities].map(({ name }) => name).join(", ")}
        onPress={openPreferences}
      />
    </ListGroup>
  );
}
