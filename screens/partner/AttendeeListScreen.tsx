import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListAttendees } from "@/api/generated/attendance/attendance";
import type { AttendeeList } from "@/api/generated/model";
import { AttendeeRow } from "@/components/attendance/AttendeeRow";
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  NoMatchState,
  ProgressBar,
  QueryList,
  Row,
  SearchField,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";
import { matchesSearch } from "@/utils/matchesSearch";
import { joinMetadata } from "@/utils/text";

const MIN_SEARCHABLE_COUNT = 6;

function ArrivalSummary({ list }: { list: AttendeeList }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { arrivedCount, items, timeZone } = list;
  const isBeforeCheckIn = !list.hasStarted && !items.some((item) => item.canChangePresence);
  const hint = joinMetadata(
    isBeforeCheckIn &&
      t("attendee.checkIn.opensAt", { time: formatDateTime(list.checkInOpensAt, timeZone) }),
    list.companionAllowed && t("attendance.attendeeList.companions"),
  );
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="bodyStrong" aria-live="polite">
          {t("attendance.attendeeList.arrived", { arrivedCount, totalCount: items.length })}
        </Text>
        <Text variant="metadata">{formatDateTime(list.startAt, timeZone)}</Text>
      </Row>
      <ProgressBar progress={arrivedCount / items.length} />
      {hint !== "" && <Text variant="metadata">{hint}</Text>}
    </Column>
  );
}

export function AttendeeListScreen({
  navigation,
  route,
}: RootScreenProps<"AttendeeList">): ReactElement {
  const { t } = useTranslation();
  const { memberRole } = useCurrentUser();
  const { experienceId } = route.params;
  const [search, setSearch] = useState("");
  const query = useListAttendees(experienceId);
  useScheduledRefetch(query);
  const list = query.data;
  const attendees = list?.items ?? [];

  const toolbar = list && attendees.length > 0 && (
    <>
      <ArrivalSummary list={list} />
      {attendees.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t("attendance.attendeeList.search")}
        />
      )}
    </>
  );
  const empty =
    attendees.length > 0 ? (
      <NoMatchState message={t("attendance.attendeeList.noMatch")} onClear={() => setSearch("")} />
    ) : (
      <EmptyState
        icon="people"
        title={t("attendance.attendeeList.emptyTitle")}
        message={t("attendance.attendeeList.emptyMessage")}
      />
    );

  return (
    <StackScreen
      title={t("attendance.attendeeList.title")}
      subtitle={list?.title}
      toolbar={toolbar}
    >
      <QueryList
        query={query}
        items={attendees.filter((attendee) => matchesSearch(attendee.displayName, search))}
        getKey={(attendee) => attendee.id}
        renderItem={(attendee) =>
          list ? (
            <AttendeeRow
              key={attendee.id}
              attendee={attendee}
              experienceId={experienceId}
              timeZone={list.timeZone}
            />
          ) : null
        }
        skeleton={<SkeletonList shape="person" />}
        empty={empty}
      />
      {list?.hasStarted && memberRole !== "door_staff" && (
        <ActionBar>
          <Button
            label={t("attendance.sheet.title")}
            variant="outline"
            onPress={() => navigation.navigate("Attendance", { experienceId })}
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
