import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ManagedExperience } from "@/api/generated/model";
import { ListGroup, ListRow, Tag } from "@/components/ui";

/** Links to the screens about the attendees of a published experience. */
export function AttendeeLinks({ experience }: { experience: ManagedExperience }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, requestedCount } = experience;
  const params = { experienceId: experience.id };
  const hasStarted = state === "closed" || state === "completed";

  return (
    <ListGroup>
      <ListRow
        icon="people"
        title={t("partner.requests.title")}
        subtitle={t("partner.manage.invited", { count: experience.invitedCount })}
        trailing={
          requestedCount > 0 && !hasStarted ? (
            <Tag tone="accent" label={t("partner.manage.unanswered", { count: requestedCount })} />
          ) : undefined
        }
        onPress={() => navigation.navigate("Requests", params)}
      />
      <ListRow
        icon="clipboard"
        title={t("partner.manage.attendeeList")}
        subtitle={t("partner.manage.attendeeListHint")}
        onPress={() => navigation.navigate("AttendeeList", params)}
      />
      {hasStarted && (
        <ListRow
          icon="star"
          title={t("partner.manage.attendance")}
          subtitle={t("partner.manage.attendanceHint")}
          onPress={() => navigation.navigate("Attendance", params)}
        />
      )}
    </ListGroup>
  );
}
