import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RatingDetail } from "@/api/generated/model";
import { AttendanceTag } from "@/components/attendance/AttendanceTag";
import { DeliverableTag } from "@/components/deliverables/DeliverableTag";
import { ListGroup, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

interface RatingFactsProps {
  rating: Pick<RatingDetail, "attendance" | "checkInAt" | "deliverable" | "timeZone">;
  onOpenDeliverable?: () => void;
}

/** The attendance and the deliverable that a rating is made of. */
export function RatingFacts({ rating, onOpenDeliverable }: RatingFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { attendance, checkInAt, deliverable, timeZone } = rating;
  return (
    <ListGroup>
      <ListRow
        icon="time"
        title={t("attendee.rating.arrival")}
        subtitle={
          checkInAt
            ? t("attendee.checkedInAt", { time: formatTime(checkInAt, timeZone) })
            : t("attendee.noCheckIn")
        }
        trailing={<AttendanceTag attendance={attendance} />}
      />
      <ListRow
        icon="images"
        title={t("attendee.rating.deliverable")}
        subtitle={
          deliverable.contentRating
            ? t("attendee.deliverable.contentRating", { rating: deliverable.contentRating })
            : t("attendee.rating.noContentRating")
        }
        trailing={<DeliverableTag deliverable={deliverable} timeZone={timeZone} />}
        onPress={onOpenDeliverable}
      />
    </ListGroup>
  );
}
