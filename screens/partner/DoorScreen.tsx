import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListDoorExperiences } from "@/api/generated/attendance/attendance";
import { SettingsButton } from "@/components/account/SettingsButton";
import { EmptyState, ExperienceRow, Icon, QueryList, TabScreen } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useFormatters } from "@/hooks/useFormatters";

/** The home of door staff: the day's experiences, each opening its attendee list. */
export function DoorScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { partner } = useCurrentUser();
  const navigation = useNavigation();
  const query = useListDoorExperiences();

  return (
    <TabScreen
      overline={partner?.name}
      title={t("attendance.door.title")}
      actions={<SettingsButton />}
    >
      <QueryList
        query={query}
        items={query.data?.items ?? []}
        getKey={(experience) => experience.id}
        renderItem={({ id, cover, title, startAt, endAt, timeZone, confirmedCount }) => (
          <ExperienceRow
            image={cover}
            overline={formatTimeRange(startAt, endAt, timeZone)}
            title={title}
            metadata={[t("attendance.door.attendeeCount", { count: confirmedCount })]}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => navigation.navigate("AttendeeList", { experienceId: id })}
          />
        )}
        empty={
          <EmptyState
            icon="people"
            title={t("attendance.door.emptyTitle")}
            message={t("attendance.door.emptyMessage")}
            action={{ label: t("attendance.door.refresh"), onPress: () => void query.refetch() }}
          />
        }
      />
    </TabScreen>
  );
}
