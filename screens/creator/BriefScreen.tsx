import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BriefActionBar } from "@/components/brief/BriefActionBar";
import { BriefDetails } from "@/components/brief/BriefDetails";
import { BriefPass } from "@/components/brief/BriefPass";
import { NoticePicker } from "@/components/brief/NoticePicker";
import {
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StackScreen,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useBrief } from "@/hooks/useBrief";
import { useFormatters } from "@/hooks/useFormatters";
import type { RootScreenProps } from "@/navigation/types";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={200} radius={radii.sheet} />
    <SkeletonBlock height={60} />
    <SkeletonBlock height={116} radius={radii.card} />
  </Skeleton>
);

export function BriefScreen({ navigation, route }: RootScreenProps<"Brief">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormatters();
  const query = useBrief(route.params.requestId);
  const { data } = query;

  return (
    <StackScreen
      title={t("attendee.brief.title")}
      subtitle={data && formatDateTimeRange(data.startAt, data.endAt, data.timeZone)}
    >
      <QueryView query={query} layout="custom" skeleton={SKELETON}>
        {(brief) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <BriefPass brief={brief} />
              {brief.attendance === "no_show" && (
                <Notice tone="error" title={t("attendee.brief.noShow")} />
              )}
              {brief.deliverable && !brief.attendance && !brief.checkInAt && !brief.canCheckIn && (
                <Notice
                  title={t("attendee.checkIn.closedTitle")}
                  message={t("attendee.checkIn.closedMessage")}
                />
              )}
              {brief.canSendNotice && <NoticePicker brief={brief} />}
              <BriefDetails brief={brief} />
              <ListGroup>
                <ListRow
                  icon="sparkles"
                  title={t("attendee.brief.openExperience")}
                  onPress={() =>
                    navigation.navigate("ExperienceDetail", { experienceId: brief.experienceId })
                  }
                />
              </ListGroup>
            </ScrollBody>
            <BriefActionBar brief={brief} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
